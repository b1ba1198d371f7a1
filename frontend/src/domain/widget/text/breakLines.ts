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
const NO_BREAK_SPACE = "\u00a0";
/** Closing marks and long dashes, and Japanese small kana and sound marks. */
const NEVER_STARTS_LINE =
  /[!%),.:;?\]}~·»–—’”‥…、。々〉》」』】〕〗〙〜〟〻ぁぃぅぇぉっゃゅょゎゕゖ゛゜ゝゞ゠ァィゥェォッャュョヮヵヶ・ーヽヾㇰ-ㇿ！％），．：；？］｝～｡｣-･ｧ-ｰ]/;
const NEVER_ENDS_LINE = /[([{¡«¿‘“〈《「『【〔〖〘〝＄（［｛｢￥]/;
/** With a bar for the break: inside "100日", "6か月", "第9天" or "D-12". */
const PARTS_A_NUMBER = new RegExp(
  `[\\d０-９]\\|${IDEOGRAPH.source}|\\d[かヶ个周時小]\\||[第-]\\|\\d`,
);

/** Fills each line in turn. `splitsWord` says that some word was longer than a whole line. */
export function breakLines(text: Line, room: Room): { lines: Line[]; splitsWord: boolean } {
  let splitsWord = false;
  const wrap = (run: Line): Line[] => {
    const fitting = Math.max(1, countFitting(run, room));
    if (fitting >= run.length) return run.length > 0 ? [run] : [];
    const lastBreak = run.slice(0, fitting + 1).findLastIndex((_, at) => canBreakBefore(run, at));
    splitsWord ||= lastBreak < 0;
    const [end, next] = lastBreak < 0 ? forcedBreak(run, fitting) : [lastBreak, lastBreak];
    return [trimmed(run.slice(0, end)), ...wrap(trimmed(run.slice(next)))];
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

/** Where a line with no proper break ends, and where the next begins. */
function forcedBreak(run: Line, fitting: number): [end: number, next: number] {
  const space = run.slice(0, fitting + 1).findLastIndex(({ text }) => text === NO_BREAK_SPACE);
  return space > 0 ? [space, space + 1] : [fitting, fitting];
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
  const earlier = run[at - 2]?.text ?? "";
  // French sets its quotes off with spaces. German closes a quote with the mark that opens ours.
  const opens = SPACE.test(before) ? earlier === "«" : NEVER_ENDS_LINE.test(before);
  if (opens || NEVER_STARTS_LINE.test(after)) return false;
  if (PARTS_A_NUMBER.test(`${earlier}${before}|${after}`)) return false;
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
