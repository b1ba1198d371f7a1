export const UUID = /^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/i;

export const BASE64 = /^[A-Za-z\d+/]+={0,2}$/;
