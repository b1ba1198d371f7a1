/** Times are in milliseconds. */
export const motion = {
  quick: 160,
  base: 240,
  slow: 360,
  stagger: 55,
  pressedScale: 0.96,
} as const;
