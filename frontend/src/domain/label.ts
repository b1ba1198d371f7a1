/** The labels that the app offers, each with how it reads after an amount: "100 days married". */
const AFTER_AMOUNT = {
  Together: "together",
  "Since we met": "since we met",
  Married: "married",
} as const;

type Label = keyof typeof AFTER_AMOUNT;

export const OFFERED_LABELS = Object.keys(AFTER_AMOUNT) as [Label, ...Label[]];

/**
 * How an offered label reads after an amount. Null for any other label: those are the couple's
 * own words, which always stand alone and exactly as typed.
 */
export function offeredLabel(label: string): (typeof AFTER_AMOUNT)[Label] | null {
  return Object.hasOwn(AFTER_AMOUNT, label) ? AFTER_AMOUNT[label as Label] : null;
}
