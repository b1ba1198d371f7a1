import { msg, translator } from "@/locales";

/** The labels that the app offers. Each is stored as its English, and shown in the phone's language. */
const OFFERED = {
  Together: { code: "together", words: msg("Together|a counter's label") },
  "Since we met": { code: "met", words: msg("Since we met|a counter's label") },
  Married: { code: "married", words: msg("Married|a counter's label, about both of them") },
} as const;

type StoredLabel = keyof typeof OFFERED;

export type LabelCode = (typeof OFFERED)[StoredLabel]["code"];

const NAMES = {
  together: msg("Together|a counter's label on its own, with no count"),
  met: msg("Since we met|a counter's label on its own, with no count"),
  married: msg("Married|a counter's label on its own, with no count"),
};

export const OFFERED_LABELS = Object.keys(OFFERED) as [StoredLabel, ...StoredLabel[]];

/** Null for the couple's own words, which always stand alone and exactly as typed. */
export function offeredLabel(label: string): LabelCode | null {
  return isOffered(label) ? OFFERED[label].code : null;
}

/** Any stored label, as this phone shows it. */
export function labelText(label: string, locale: string): string {
  const t = translator(locale);
  return isOffered(label) ? t(OFFERED[label].words) : label;
}

function isOffered(label: string): label is StoredLabel {
  return Object.hasOwn(OFFERED, label);
}

/** `labelText` for a label with no count after it, where Japanese 結婚して would ask "marry me". */
export function labelName(label: string, locale: string): string {
  const [t, code] = [translator(locale), offeredLabel(label)];
  return code ? t(NAMES[code]) : label;
}
