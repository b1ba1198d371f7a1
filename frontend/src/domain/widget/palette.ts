import type { Color } from "./scene";

/** A widget sits on any wallpaper, so it has papers and inks beyond the app's own theme. */
export const PALETTE = {
  white: "#FFFFFF",
  black: "#000000",
  night: "#151318",
  plum: "#33202D",
  thread: "#E63946",
  gold: "#FFD166",
  mint: "#8FDDD0",
  ink: "#2A1E24",
  softInk: "#6F5F66",
  mist: "#C4B8BD",
  paper: "#FFFCF7",
  linen: "#F4ECE2",
  kraft: "#E4D3BC",
} satisfies Record<string, Color>;
