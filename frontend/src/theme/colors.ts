/** A `#RRGGBB` colour at an opacity from 0 to 1, as `#RRGGBBAA`. */
export function withAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, "0").toUpperCase();
}

const white = "#FFFFFF";
const black = "#000000";

export const colors = {
  white,
  black,
  ground: "#151318",
  plum: "#33202D",
  card: "#222026",
  raised: "#2B2831",
  input: "#2A2731",
  /** The chosen segment, and a track with nothing on it. */
  track: "#46414D",
  hairline: withAlpha(white, 0.07),
  outline: withAlpha(white, 0.16),
  backdrop: withAlpha(black, 0.65),
  text: "#F5F0F1",
  secondary: "#A89BA0",
  muted: "#9A8E93",
  gold: "#FFD166",
  green: "#4ADE80",
  danger: "#FF7B84",
} as const;

export const groundGradient = {
  colors: [colors.plum, "#1C151C", colors.ground],
  locations: [0, 0.45, 1],
} as const;
