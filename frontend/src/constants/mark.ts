const LOOP =
  "C80 62.8 98 45.5 96 26.5C94.1 8 68 5.5 57.2 25.5C51.5 36 53.2 45.6 59.2 45.1C65.2 44.6 64.8 34 56.2 25.6C42.6 12.3 20.4 19.2 22.2 38C23.9 56 47 66.2 63 76";

/** One thread that loops into a heart: a run of cubic curves, from which every icon is drawn. */
export const MARK = {
  width: 120,
  height: 100,
  path: `M4 85C23 94 45 90 63 76${LOOP}C84 88.9 103 86 116 71`,
  /** The heart without the loose ends. It starts and ends at its tip. */
  heart: `M63 76${LOOP}`,
  tip: { x: 63, y: 76 },
} as const;
