import { splitCharacters } from "@sincewe/protocol/text";

import { type Day, dayAt, instantAt, plusMonths, type TimeZone } from "../calendar";
import { oneLine } from "../oneLine";
import { hasContent, heartedBy, isOpen, type Note, wordsOf } from "./note";

/** A note beside its words as they are compared. */
export interface SearchEntry {
  note: Note;
  folded: string;
}

export interface NoteMonth {
  firstDay: Day;
  firstNote: Note;
  count: number;
}

export interface TextPart {
  text: string;
  isMatch: boolean;
}

const FILTERS = {
  all: () => true,
  hearted: (note) => heartedBy(note).length > 0,
  photos: ({ kind }) => kind === "photo",
  drawings: ({ kind }) => kind === "drawing",
} satisfies Record<string, (note: Note) => boolean>;

export type NoteFilter = keyof typeof FILTERS;

/**
 * What people leave out when they type. Other marks spell the word, as an Indic or Thai vowel sign
 * and a Japanese voicing mark do, and so they count.
 */
const OPTIONAL_RANGES = [
  "\\u0300-\\u036F\\u1AB0-\\u1AFF\\u1DC0-\\u1DFF", // Latin, Greek and Cyrillic accents
  "\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7", // Hebrew points
  "\\u0640\\u064B-\\u065F\\u0670", // Arabic vowel marks, and the stroke that stretches a word
  "\\u093C\\u09BC\\u0A3C\\u0ABC", // Indic nuktas
  "\\u00AD\\u200B-\\u200F\\u2060\\uFE00-\\uFE0F", // Invisible joiners and selectors
  "\\u{1F3FB}-\\u{1F3FF}", // Skin tones
];
const OPTIONAL = new RegExp(`[${OPTIONAL_RANGES.join("")}]`, "gu");

/** Letters that Unicode doesn't take apart, and signs that differ from keyboard to keyboard. */
const PLAIN_FORMS: Record<string, string> = {
  ...{ Æ: "AE", Œ: "OE", Ø: "O", Ł: "L", Đ: "D", Ð: "D", Ħ: "H" },
  ...{ "‘": "'", "’": "'", "“": '"', "”": '"' },
  ...{ "\u06CC": "\u064A", "\u0649": "\u064A", "\u06A9": "\u0643" },
};
const WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const BEYOND_ASCII = /[\u0080-\uFFFF]/;

/** The form in which texts are compared: equal for those that differ only in case or accents. */
function fold(text: string): string {
  // On a phone, each `normalize` is a call into the system.
  if (!BEYOND_ASCII.test(text)) return text.toUpperCase();
  // Capitals come last, since they alone join ß with ss, ς with σ and ı with i.
  const capitals = text.normalize("NFKD").replace(OPTIONAL, "").toLowerCase().toUpperCase();
  return capitals
    .replace(WITH_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize("NFC");
}

/** A term may match inside a word, so scripts that have no spaces need no rule of their own. */
export function searchTerms(query: string): string[] {
  return oneLine(fold(query)).split(" ").filter(Boolean);
}

/** From a page's notes, newest first. Tugs and unsent notes have nothing to find. */
export function searchEntries(notes: readonly Note[]): SearchEntry[] {
  const entryOf = (note: Note): SearchEntry => ({ note, folded: fold(wordsOf(note) ?? "") });
  return notes.filter(hasContent).map(entryOf).reverse();
}

/** The open notes that pass the filter and hold every term. */
export function matchingNotes(
  entries: readonly SearchEntry[],
  terms: readonly string[],
  filter: NoteFilter,
  today: Day,
): Note[] {
  const passes = FILTERS[filter];
  return terms
    .reduce((left, term) => left.filter(({ folded }) => folded.includes(term)), entries)
    .map(({ note }) => note)
    .filter((note) => passes(note) && isOpen(note, today));
}

/** Cuts a text where the terms begin and end, and never inside a character. */
export function markMatches(text: string, terms: readonly string[]): TextPart[] {
  const characters = splitCharacters(text).map((written) => ({ written, folded: fold(written) }));
  const whole = characters.map(({ folded }) => folded).join("");
  const matched = new Array<boolean>(whole.length).fill(false);
  for (const term of terms) {
    for (let at = whole.indexOf(term); at >= 0; at = whole.indexOf(term, at + 1))
      matched.fill(true, at, at + term.length);
  }

  const parts: TextPart[] = [];
  let start = 0;
  for (const { written, folded } of characters) {
    const [last, isMatch] = [
      parts.at(-1),
      matched.slice(start, start + folded.length).includes(true),
    ];
    if (last?.isMatch === isMatch) last.text += written;
    else parts.push({ text: written, isMatch });
    start += folded.length;
  }
  return parts;
}

/** The months in which these notes were sent. Both lists are newest first. */
export function monthsOf(notes: readonly Note[], timeZone: TimeZone): NoteMonth[] {
  const months = new Map<Day, NoteMonth>();
  // Reading a zone's calendar is slow, so it is read only for a note outside the last one's month.
  let last: { month: NoteMonth; from: number; until: number } | undefined;
  for (const note of notes) {
    if (!last || note.sentAt < last.from || note.sentAt >= last.until) {
      const firstDay = `${dayAt(note.sentAt, timeZone).slice(0, 7)}-01`;
      last = {
        month: months.get(firstDay) ?? { firstDay, firstNote: note, count: 0 },
        from: instantAt(firstDay, 0, timeZone),
        until: instantAt(plusMonths(firstDay, 1), 0, timeZone),
      };
      months.set(firstDay, last.month);
    }
    last.month.firstNote = note;
    last.month.count += 1;
  }
  return [...months.values()].sort((a, b) => (a.firstDay < b.firstDay ? 1 : -1));
}
