/** These hold the Latin alphabet. */
export const TEXT_FONTS = {
  serif: "Fraunces-Bold",
  sans: "DMSans-Medium",
  sansBold: "DMSans-Bold",
  hand: "Caveat-Bold",
} as const;

/** These hold only what a count is written with, which keeps each to a few kilobytes. */
export const COUNT_FONTS = {
  poster: "Anton-Regular",
  italic: "InstrumentSerif-Italic",
  round: "Fredoka-SemiBold",
  thin: "DMSans-ExtraLight",
} as const;

export const FONTS = { ...TEXT_FONTS, ...COUNT_FONTS };

/** A PostScript name, which is also the name of the font's file. */
export type FontName = (typeof FONTS)[keyof typeof FONTS];
