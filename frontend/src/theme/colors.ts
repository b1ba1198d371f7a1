import { withAlpha } from "@/domain/color";

const white = "#FFFFFF";
const black = "#000000";
const ground = "#151318";

export const colors = {
  white,
  black,
  ground,
  plum: "#33202D",
  /** Darkens a photo under words. It is warm, because grey turns skin and sunsets muddy. */
  shade: "#1E0A1B",
  card: "#222026",
  raised: "#2B2831",
  input: "#2A2731",
  /** The chosen segment, and a track with nothing on it. */
  track: "#46414D",
  hairline: withAlpha(white, 0.07),
  outline: withAlpha(white, 0.16),
  backdrop: withAlpha(black, 0.65),
  /** Keeps white words readable on a white photo. */
  overPhoto: withAlpha(ground, 0.6),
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
