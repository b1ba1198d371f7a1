/** One thread that loops into a heart: a single stroke, from which every icon is drawn. */
export const MARK = {
  width: 120,
  height: 100,
  path: "M4 78C18 92 42 92 60 76C76 62 94 50 94 32C94 14 70 10 59 28C53 38 55 46 60 46C65 46 67 38 61 28C50 10 26 14 26 33C26 51 44 62 60 76C78 92 102 92 116 76",
} as const;
