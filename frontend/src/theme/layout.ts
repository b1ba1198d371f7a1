import { colors } from "./colors";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 20 } as const;

export const radii = { input: 10, group: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  /** A button or a field. */
  control: 52,
  tabBar: 60,
} as const;

/** The box of a text field, which the platform's pickers share. */
export const inputBox = {
  minHeight: sizes.control,
  paddingHorizontal: space.lg,
  borderRadius: radii.input,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.input,
} as const;
