export * from "./amount";
export * from "./count";
export * from "./day";
export * from "./format";
export * from "./zone";
