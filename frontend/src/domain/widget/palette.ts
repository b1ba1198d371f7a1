import type { Color } from "./scene";

/** A widget sits on any wallpaper, so it has papers and inks beyond the app's own theme. */
export const PALETTE = {
  white: "#FFFFFF",
  black: "#000000",
  night: "#151318",
  plum: "#33202D",
  thread: "#E63946",
  ink: "#2A1E24",
  softInk: "#6F5F66",
  mist: "#C4B8BD",
  paper: "#FFFCF7",
  linen: "#F4ECE2",
  kraft: "#E4D3BC",
} satisfies Record<string, Color>;

export function withAlpha(color: Color, alpha: number): Color {
  return color.slice(0, 7) + hexByte(alpha * 255);
}

export function opacityOf(color: Color): number {
  return parseInt(color.slice(7) || "FF", 16) / 255;
}

/** `amount` is how much of the second colour to take, from 0 to 1. */
export function mixed(from: Color, to: Color, amount: number): Color {
  const channel = (color: Color, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const bytes = [1, 3, 5].map((at) => channel(from, at) * (1 - amount) + channel(to, at) * amount);
  return `#${bytes.map(hexByte).join("")}`;
}

function hexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0").toUpperCase();
}
