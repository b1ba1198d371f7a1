export const FONTS = {
  // These hold the Latin alphabet.
  serif: "Fraunces-Bold",
  sans: "DMSans-Medium",
  sansBold: "DMSans-Bold",
  hand: "Caveat-Bold",
  // These hold only what a count is written with, which keeps each to a few kilobytes.
  poster: "Anton-Regular",
  italic: "InstrumentSerif-Italic",
  round: "Fredoka-SemiBold",
  thin: "DMSans-ExtraLight",
} as const;

/** A PostScript name, which is also the name of the font's file. */
export type FontName = (typeof FONTS)[keyof typeof FONTS];

/** The phone's own font, in medium weight. It draws any text with a letter that ours lack. */
export const SYSTEM_FONT = "System";

export type DrawnFont = FontName | typeof SYSTEM_FONT;
