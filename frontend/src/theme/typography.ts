/** PostScript names, which are also the file names, so that iOS, Android and the widgets agree. */
export const fonts = {
  number: "Fraunces-Bold",
  regular: "DMSans-Regular",
  medium: "DMSans-Medium",
  bold: "DMSans-Bold",
  mono: "DMMono-Medium",
} as const;

export const typography = {
  number: { fontFamily: fonts.number, fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  display: { fontFamily: fonts.number, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
  code: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 36, letterSpacing: 6 },
} as const;

export type TextVariant = keyof typeof typography;

/** Text follows the phone's text size up to twice its own, which is what WCAG asks for. */
export const MAX_TEXT_GROWTH = 2;
