import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** The longest emoji takes 15 UTF-16 units; a heap of combining marks has no end. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Counts characters as people see them: a family emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

export function splitCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function firstCharacter(text: string): string {
  const [first = ""] = splitGraphemes(text);
  return first;
}

export function fitsCharacters(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= limit * MAX_UNITS_PER_CHARACTER && characterCount(text) <= limit;
}
