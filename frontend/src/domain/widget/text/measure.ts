import { splitCharacters } from "@sincewe/protocol/text";

import FONT_METRICS from "./fontMetrics.json";
import {
  type DrawnFont,
  type FontName,
  isSystemFont,
  SYSTEM_FONT,
  type SystemFont,
} from "../fonts";

/** In ems. `above` and `below` are how far the ink reaches from the baseline. */
interface Extent {
  width: number;
  above: number;
  below: number;
}

/** One character as people see it: a family emoji is one. */
export interface Character extends Extent {
  text: string;
  /** In UTF-16 units from the start of its text. */
  offset: number;
}

const UNITS_PER_EM = 1000;
/** Room for kerning and for rounding to pixels. */
const SLACK = 1.02;
/** The phone's font is measured in one weight. Its bold is at most this much wider. */
const BOLD_WIDENING = 1.15;

export const IDEOGRAPH = /[\u2e80-\u312f\u3190-\u9fff\ud840-\ud8bf\uf900-\ufaff\uff00-\uffef]/;
export const EMOJI = /[\u20e3\u2190-\u2bff\ufe0f\ud83c-\ud83e]/;
const HANGUL = /[\u3130-\u318f\uac00-\ud7af]/;
/** What looks the same whichever font a text is in: spaces, unseen marks and emoji. */
const FONTLESS = new RegExp(`^[\\s\\u200b-\\u200f]+$|${EMOJI.source}`);

/** The most room that phones give to what we have no measurements of. */
const UNMEASURED = {
  emoji: { width: 1.35, above: 0.95, below: 0.25 },
  ideograph: { width: 1, above: 0.88, below: 0.12 },
  space: { width: 0.32, above: 0, below: 0 },
  letter: { width: 0.8, above: 1, below: 0.4 },
} satisfies Record<string, Extent>;

/** In the wanted font if it has every letter, or else the phone's, so that no word is set in two. */
export function measureInOneFont(
  text: string,
  wanted: FontName,
  fallback: SystemFont,
): { font: DrawnFont; text: Character[] } {
  const characters = splitCharacters(text);
  const held = FONT_METRICS[wanted].characters;
  const hasAll = characters.every((each) => FONTLESS.test(each) || held.includes(composed(each)));
  const font = hasAll ? wanted : fallback;
  return { font, text: measureEach(characters, font) };
}

export function measure(text: string, font: DrawnFont): Character[] {
  return measureEach(splitCharacters(text), font);
}

function measureEach(characters: readonly string[], font: DrawnFont): Character[] {
  let offset = 0;
  return characters.map((each) => {
    const { width, above, below } = extentOf(composed(each), font);
    offset += each.length;
    return { text: each, offset: offset - each.length, width: width * SLACK, above, below };
  });
}

export function widthInEms(text: string, font: DrawnFont): number {
  return measure(text, font).reduce((sum, { width }) => sum + width, 0);
}

/** In ems. */
export function heightOf(
  font: DrawnFont,
  part: "ascent" | "descent" | "digitHeight" | "xHeight",
): number {
  return metricsOf(font)[part] / UNITS_PER_EM;
}

/** The font size at which digits stand this many points tall. */
export function sizeForDigits(font: FontName, height: number): number {
  return height / heightOf(font, "digitHeight");
}

function metricsOf(font: DrawnFont): (typeof FONT_METRICS)[FontName] {
  return FONT_METRICS[isSystemFont(font) ? SYSTEM_FONT : font];
}

/** Some keyboards type a letter and its accent apart. */
function composed(character: string): string {
  return character.length === 1 ? character : character.normalize("NFC");
}

function extentOf(character: string, font: DrawnFont): Extent {
  const { characters, advances, tops, bottoms } = metricsOf(font);
  const index = characters.indexOf(character);
  const inEms = (units: number[]): number => (units[index] ?? 0) / UNITS_PER_EM;
  if (index >= 0) {
    const width = inEms(advances) * (font === "System-Bold" ? BOLD_WIDENING : 1);
    return { width, above: inEms(tops), below: inEms(bottoms) };
  }
  if (EMOJI.test(character)) return UNMEASURED.emoji;
  if (IDEOGRAPH.test(character) || HANGUL.test(character)) return UNMEASURED.ideograph;
  if (FONTLESS.test(character)) return UNMEASURED.space;
  // In Indic scripts and Thai, a character's vowel signs can stand beside it.
  return {
    ...UNMEASURED.letter,
    width: UNMEASURED.letter.width * Math.min(2, (1 + character.length) / 2),
  };
}
