export const FONTS = {
  // These hold the Latin alphabet.
  serif: "Fraunces-Bold",
  sans: "DMSans-Medium",
  sansBold: "DMSans-Bold",
  hand: "Caveat-Bold",
  // These hold only what a count is written with, digits and A to Z, which keeps them small.
  poster: "Anton-Regular",
  italic: "InstrumentSerif-Italic",
  round: "Fredoka-SemiBold",
  thin: "DMSans-ExtraLight",
} as const;

/** A PostScript name, which is also the name of the font's file. */
export type FontName = (typeof FONTS)[keyof typeof FONTS];

/** The phone's own font, in medium weight. It draws any text with a letter that ours lack. */
export const SYSTEM_FONT = "System";

/** Only its weight varies: a phone's serif has no Korean, so "100일" would be in two styles. */
const SYSTEM_WEIGHTS = {
  "System-Light": "300",
  [SYSTEM_FONT]: "500",
  "System-Bold": "700",
} as const;

export type SystemFont = keyof typeof SYSTEM_WEIGHTS;
export type DrawnFont = FontName | SystemFont;

export const FALLBACKS: Record<FontName, SystemFont> = {
  [FONTS.serif]: "System-Bold",
  [FONTS.sans]: SYSTEM_FONT,
  [FONTS.sansBold]: "System-Bold",
  [FONTS.hand]: SYSTEM_FONT,
  [FONTS.poster]: "System-Bold",
  [FONTS.italic]: "System-Light",
  [FONTS.round]: "System-Bold",
  [FONTS.thin]: "System-Light",
};

export function isSystemFont(font: DrawnFont): font is SystemFont {
  return font in SYSTEM_WEIGHTS;
}

/** What selects the font in a text's style. */
export function fontStyle(
  font: DrawnFont,
): { fontFamily: FontName } | { fontWeight: (typeof SYSTEM_WEIGHTS)[SystemFont] } {
  return isSystemFont(font) ? { fontWeight: SYSTEM_WEIGHTS[font] } : { fontFamily: font };
}
