import fc from "fast-check";

import type { Face, TextLayer } from "@/domain/widget/scene";
import { fillSlots, visibleLayers } from "@/domain/widget/slots";
import { measure } from "@/domain/widget/text/measure";
import { ELLIPSIS } from "@/domain/widget/text/TextFit";
import { textLines } from "@/domain/widget/text/textLines";
import type { Language } from "@sincewe/protocol/language";

/** Where a line's ink lies in its scene. */
interface Ink extends Record<"size" | "left" | "right" | "top" | "bottom", number> {
  layer: TextLayer;
  text: string;
}

const ROUNDING = 0.5;

/** The widest, tallest and deepest letters of each, and the marks that bear on its line breaks. */
const LETTERS: Record<Language, string> = {
  en: "WMwm@aeilgjy  ",
  de: "ÄÖÜWMßäg„“- ",
  es: "ÁÑMwñjy¿?¡!  ",
  fr: "ŒÇÊÀœçg«»’\u00a0\u202f ",
  ja: "愛会旅行𠮷ふたりっー、。「」10",
  ko: "사랑해뽀뽀ㅋㅠ~!10일  ",
  "pt-BR": "ÃÕÂÇMãçjm  ",
  "zh-Hans": "我想你在一起，。！“”—…《》10",
};

/** People also write in scripts that the app has no words in. */
const ALPHABETS = [
  ...[...Object.values(LETTERS), "ÅÊçñęőềỗặẪ  ", "ЖШЩЮМЫЙжщюду  "].map((each) => [...each]),
  ["👩‍❤️‍👨", "🥰", "❤️", "🇵🇹", "👍🏽", "1️⃣"],
];

/** As long as the limit allows, or of any length up to it, in one script or in all. */
export function textOf(limit: number, ...more: string[]): fc.Arbitrary<string> {
  const units = [...ALPHABETS, ALPHABETS.flat()].map((each) => fc.constantFrom(...each, ...more));
  const texts = units.flatMap((unit) =>
    [limit, 1].map((minLength) => fc.string({ unit, minLength, maxLength: limit, size: "max" })),
  );
  return fc
    .oneof(...texts)
    .map((text) => text.trim())
    .filter(Boolean);
}

/** What is wrong with a face's text, drawn at `scale` points to each of the scene's units. */
export function faultsIn(face: Face, scale: number): string[] {
  const lines = inkIn(face);
  return lines.flatMap((line) => {
    const { frame, paragraph } = line.layer;
    const { y, height } = paragraph ? frame : { y: 0, height: face.scene.height };
    const overlapped = lines.find((other) => other !== line && overlap(line, other));
    const faults = [
      line.size * scale < 9 && "is too small",
      line.right - line.left > frame.width + ROUNDING && "is too wide",
      (line.top < y - ROUNDING || line.bottom > y + height + ROUNDING) && "is clipped",
      overlapped && `overlaps "${overlapped.text}"`,
    ];
    return faults.flatMap((fault) => (fault ? `${nameOf(line)} ${fault}` : []));
  });
}

/** The lines that end in an ellipsis, or inside a word of a script that spaces its words. */
export function cutsIn(face: Face): string[] {
  const isCut = ({ layer, text }: Ink, index: number, lines: Ink[]): boolean => {
    const next = lines[index + 1]?.layer === layer ? lines[index + 1]?.text : undefined;
    const splitsWord =
      next !== undefined &&
      /^[\p{sc=Latin}\p{sc=Hangul}\d]{2}$/u.test(text.slice(-1) + next.charAt(0)) &&
      fillSlots(layer.text, face.slots).includes(text + next);
    return splitsWord || text.endsWith(ELLIPSIS);
  };
  return inkIn(face).filter(isCut).map(nameOf);
}

/** Turned layers turn together, so they are taken as upright. */
function inkIn(face: Face): Ink[] {
  const layers = visibleLayers(face).filter((layer) => layer.kind === "text");
  return layers.flatMap((layer) => {
    const { frame, align } = layer;
    return textLines(layer, face.slots).map(({ text, font, size, tracking, baseline }) => {
      const characters = measure(text, font);
      const width = characters.reduce((sum, each) => sum + each.width * size + tracking, 0);
      const reach = (side: "above" | "below"): number =>
        size * Math.max(...characters.map((each) => each[side]));
      const left = frame.x + (frame.width - width) * { left: 0, center: 0.5, right: 1 }[align];
      const y = frame.y + baseline;
      const [top, bottom] = [y - reach("above"), y + reach("below")];
      return { layer, text, size, left, right: left + width, top, bottom };
    });
  });
}

function overlap(a: Ink, b: Ink): boolean {
  return (
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > ROUNDING &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > ROUNDING
  );
}

function nameOf({ layer, text }: Ink): string {
  return `${layer.fit ?? layer.text} "${text}"`;
}
