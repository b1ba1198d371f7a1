export * from "./accents";
export * from "./colors";
export * from "./layout";
export * from "./motion";
export * from "./typography";
export * from "./useAccent";
