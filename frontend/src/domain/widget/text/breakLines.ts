import { type Character, EMOJI, IDEOGRAPH } from "./measure";

export type Line = readonly Character[];

/** In ems, as characters are measured. */
export interface Room {
  width: number;
  tracking: number;
}

/** Sets the app's words apart from the user's. A line break takes its place where it can. */
export const SEPARATOR = " · ";

const NEWLINE = /[\n\r\u2028\u2029]/;
/** Not the no-break spaces, such as the one in "1 000". */
const SPACE = /[ \t\u3000\u200b]/;
/** Thai, Lao, Burmese and Khmer. Only a dictionary could tell where their words end. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/;
const BREAKS_ON_BOTH_SIDES = new RegExp(
  [IDEOGRAPH, EMOJI, UNSPACED].map(({ source }) => source).join("|"),
);
const DASH = /[-–—]/;
/** Closing marks, and Japanese small kana and sound marks. */
const NEVER_STARTS_LINE =
  /[!%),.:;?\]}’”…、。々〉》」』】〕〜ぁぃぅぇぉっゃゅょゎゝゞァィゥェォッャュョヮヵヶ・ーヽヾ！％），．：；？］｝～]/;
const NEVER_ENDS_LINE = /[([{‘“〈《「『【〔（［｛]/;

/** Fills each line in turn. `splitsWord` says that some word was longer than a whole line. */
export function breakLines(text: Line, room: Room): { lines: Line[]; splitsWord: boolean } {
  let splitsWord = false;
  const wrap = (run: Line): Line[] => {
    const fitting = Math.max(1, countFitting(run, room));
    if (fitting >= run.length) return run.length > 0 ? [run] : [];
    const lastBreak = run.slice(0, fitting + 1).findLastIndex((_, at) => canBreakBefore(run, at));
    splitsWord ||= lastBreak < 0;
    const end = lastBreak < 0 ? fitting : lastBreak;
    return [trimmed(run.slice(0, end)), ...wrap(trimmed(run.slice(end)))];
  };
  const lines = split(text, isNewline).flatMap((run) => {
    const filled = wrap(run);
    if (filled.length < 2) return filled;
    const sides = split(run, isSeparator);
    const parted = sides.length > 1 ? sides.flatMap(wrap) : filled;
    return parted.length > filled.length ? filled : parted;
  });
  return { lines, splitsWord };
}

/** As much as one line can hold from the start of the text, even if that ends inside a word. */
export function truncate(text: Line, room: Room): Line {
  const [run = []] = split(text, isNewline);
  return trimmed(run.slice(0, Math.max(1, countFitting(run, room))));
}

function countFitting(run: Line, { width, tracking }: Room): number {
  let used = 0;
  const firstOver = run.findIndex((character) => (used += character.width + tracking) > width);
  return firstOver < 0 ? run.length : firstOver;
}

/** Chinese and Japanese break between any two characters. Korean breaks at its spaces. */
function canBreakBefore(run: Line, at: number): boolean {
  const [before, after] = [run[at - 1]?.text, run[at]?.text];
  if (!before || !after) return false;
  if (SPACE.test(after)) return canBreakBefore(run, at + 1);
  if (NEVER_STARTS_LINE.test(after) || NEVER_ENDS_LINE.test(before)) return false;
  return SPACE.test(before) || DASH.test(before) || BREAKS_ON_BOTH_SIDES.test(before + after);
}

function isNewline({ text }: Character): boolean {
  return NEWLINE.test(text);
}

function isSeparator({ text }: Character, at: number, run: Line): boolean {
  return text === "·" && `${run[at - 1]?.text}·${run[at + 1]?.text}` === SEPARATOR;
}

function split(text: Line, isDivider: typeof isSeparator): Line[] {
  const at = text.findIndex(isDivider);
  return at < 0
    ? [trimmed(text)]
    : [trimmed(text.slice(0, at)), ...split(text.slice(at + 1), isDivider)];
}

function trimmed(run: Line): Line {
  const isInk = ({ text }: Character): boolean => !SPACE.test(text);
  return run.slice(run.findIndex(isInk), run.findLastIndex(isInk) + 1);
}
