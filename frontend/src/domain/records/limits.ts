/** In characters as people count them. */
export const TEXT_LIMITS = {
  label: 24,
  title: 40,
  caption: 30,
  nickname: 24,
  cardLine: 60,
  photoCaption: 60,
  note: 140,
  memory: 500,
} as const;
