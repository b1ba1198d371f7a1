export * from "@/domain/accents";
export { withAlpha } from "@/domain/color";

export * from "./colors";
export * from "./layout";
export * from "./motion";
export * from "./typography";
export * from "./useAccent";
