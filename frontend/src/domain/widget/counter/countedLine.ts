import { type Message, translator } from "@/locales";

import { formatNumber } from "../../calendar";

/** One whole message, parted where its number stands. It may be all in `before`. */
export type CountedLine = readonly [before: string, count: string, after: string];

/** Translated in place of each count that has its plural form. No message holds these digits. */
const STAND_IN = 987_655;
const DURATION = "{duration}";

const piecesById = new Map<string, Map<string, string[]>>();
const pluralsByLocale = new Map<string, { rules: Intl.PluralRules; areLikeStandIn: boolean[] }>();

/** A snapshot has two years of counts, so each message is translated once and they are put in. */
export function withCount(
  message: Message,
  count: number,
  locale: string,
  amount = 0,
): CountedLine {
  const translated = isLikeStandIn(count, locale) ? STAND_IN : count;
  const pieces = remembered(message, `${locale} ${translated} ${amount}`, () => {
    const t = translator(locale);
    return t(message, { count: translated, amount }).split(formatNumber(STAND_IN, locale));
  });
  return around(pieces.length > 1 ? formatNumber(count, locale) : "", pieces);
}

export function withDuration(message: Message, duration: string, locale: string): CountedLine {
  const pieces = remembered(message, locale, () => {
    const t = translator(locale);
    return t(message, { duration: DURATION }).split(DURATION);
  });
  return around(duration, pieces);
}

function around(count: string, pieces: readonly string[]): CountedLine {
  return [pieces[0] ?? "", count, pieces.slice(1).join(count)];
}

function remembered({ id }: Message, key: string, translate: () => string[]): string[] {
  let known = piecesById.get(id);
  if (!known) piecesById.set(id, (known = new Map<string, string[]>()));
  let pieces = known.get(key);
  if (!pieces) known.set(key, (pieces = translate()));
  return pieces;
}

function isLikeStandIn(count: number, locale: string): boolean {
  // A translation may have a word for these, such as "übermorgen".
  if (count <= 2) return false;
  let plurals = pluralsByLocale.get(locale);
  if (!plurals) {
    plurals = { rules: new Intl.PluralRules(locale), areLikeStandIn: [] };
    pluralsByLocale.set(locale, plurals);
  }
  const { rules, areLikeStandIn } = plurals;
  // From a hundred up, a plural goes by the last two digits.
  const alike = count < 100 ? count : 100 + (count % 100);
  return (areLikeStandIn[alike] ??= rules.select(alike) === rules.select(STAND_IN));
}
