import { characterCount } from "@sincewe/protocol/text";

import FONT_METRICS from "./fontMetrics.json";
import type { FontName } from "../fonts";
import type { TextLayer } from "../scene";

export interface FittedText {
  size: number;
  lineHeight: number;
  /** From the top of a line down to its baseline. */
  ascent: number;
}

const UNITS_PER_EM = 1000;
/** Room for kerning and for rounding to pixels. */
const SLACK = 1.02;
const SHRINK_STEP = 0.95;

/** The phone draws what our fonts lack. These are its widest, in ems. */
const FOREIGN_LETTER = 0.7;
const IDEOGRAPH = 1;
const EMOJI = 1.35;
const IDEOGRAPHS = /[\u2e80-\ud7af\uff00-\uffef]/g;
const FOREIGN_LETTERS = /[\u0020-\u200a\u2010-\u206f]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** The largest size, up to the layer's own, at which the text stays inside the layer's frame. */
export function fitText(layer: TextLayer, text: string): FittedText {
  const { ascent, descent } = FONT_METRICS[layer.font];
  const leading = (ascent + descent) / UNITS_PER_EM;
  const size = layer.paragraph ? paragraphSize(layer, text, leading) : lineSize(layer, text);
  return { size, lineHeight: size * leading, ascent: (size * ascent) / UNITS_PER_EM };
}

/** The font size at which digits stand this many points tall. */
export function sizeForDigits(font: FontName, height: number): number {
  return (height * UNITS_PER_EM) / FONT_METRICS[font].digitHeight;
}

export function widthInEms(text: string, font: FontName): number {
  const { characters, advances } = FONT_METRICS[font];
  let measured = 0;
  let rest = "";
  for (const character of text.normalize("NFD").replace(ACCENTS, "").normalize("NFC")) {
    const advance = advances[characters.indexOf(character)];
    if (advance === undefined) rest += character;
    else measured += advance / UNITS_PER_EM;
  }
  const letters = rest.match(FOREIGN_LETTERS)?.length ?? 0;
  const ideographs = rest.match(IDEOGRAPHS)?.length ?? 0;
  const emoji = characterCount(rest.replace(FOREIGN_LETTERS, "").replace(IDEOGRAPHS, ""));
  return (measured + letters * FOREIGN_LETTER + ideographs * IDEOGRAPH + emoji * EMOJI) * SLACK;
}

function lineSize({ frame, font, size, tracking = 0 }: TextLayer, text: string): number {
  return Math.min(size, (frame.width - tracking * characterCount(text)) / widthInEms(text, font));
}

function paragraphSize({ frame, font, size }: TextLayer, text: string, leading: number): number {
  const space = widthInEms(" ", font);
  const blocks = text.split("\n").map((block) => block.split(" ").map((w) => widthInEms(w, font)));
  const heightAt = (tried: number): number =>
    blocks.reduce((sum, words) => sum + lineCount(words, space, frame.width / tried), 0) *
    (tried * leading);
  // A long word shrinks the text rather than break, up to a point: Japanese is all one word.
  let fitted = Math.min(size, Math.max(size * 0.6, frame.width / Math.max(...blocks.flat())));
  while (heightAt(fitted) > frame.height) fitted *= SHRINK_STEP;
  return fitted;
}

function lineCount(words: number[], space: number, room: number): number {
  let lines = 0;
  let used = room;
  for (const word of words) {
    used += space + word;
    if (used <= room) continue;
    const taken = Math.max(1, Math.ceil(word / room));
    lines += taken;
    used = word - (taken - 1) * room;
  }
  return lines;
}
