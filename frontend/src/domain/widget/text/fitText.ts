import { breakLines, type Line, type Room, truncate } from "./breakLines";
import { heightOf, measureInOneFont, widthInEms } from "./measure";
import { ELLIPSIS, type TextFit } from "./TextFit";
import { type DrawnFont, FALLBACKS, FONTS, SYSTEM_FONT } from "../fonts";
import { rounded } from "../path";
import type { TextLayer } from "../scene";

/** In a scene's points. Smaller phones draw a scene at nine tenths of its size, which leaves 9. */
export const SMALLEST_TEXT = 10;

/** A text that fits one line at this share of its size shrinks, and doesn't wrap. */
const SQUEEZE = 0.8;
/** The share of its size that a count shrinks to, to make room for the words around it. */
const LEAST_COUNT = 0.55;
const FINEST_STEP = 1 / 32;
/** In x-heights, which track how large a font looks better than its size does. */
const LEADING = 2.3;
const GAP = { ofSmaller: 0.72, ofLarger: 0.08 };
const ANCHORS = { top: 0, middle: 0.5, bottom: 1 };

/** One layer's text, measured. */
interface Part {
  layer: TextLayer;
  text: Line;
  font: DrawnFont;
  tracking: number;
  largest: number;
  smallest: number;
  /** The size at which it all fits on one line. */
  unbroken: number;
}

/** A part, broken into lines at one size. */
interface Block {
  part: Part;
  size: number;
  lines: Line[];
  splitsWord: boolean;
  isCut?: boolean;
}

/**
 * The one rule for all text. The layers share a frame and stack in it. Their texts wrap and
 * shrink together; at the smallest size a lesser text is dropped; and only then is the longest cut
 * short with an ellipsis. An empty or dropped text has no fit.
 */
export function fitTexts(
  layers: readonly TextLayer[],
  texts: readonly string[],
): (TextFit | null)[] {
  const parts = layers.map((layer, index) => partOf(layer, texts[index] ?? ""));
  const blocks = settle(parts.filter((_, index) => texts[index]?.trim()));
  return parts.map((part) => {
    const block = blocks.find((each) => each.part === part);
    return block ? fitOf(block, blocks) : null;
  });
}

/** `fitTexts` for a layer that has its frame to itself. An empty text has no lines. */
export function fitText(layer: TextLayer, text: string): TextFit {
  const { font, size } = layer;
  const [fit] = fitTexts([layer], [text]);
  return fit ?? { font, size, tracking: 0, baseline: 0, leading: 0, lines: [], isCut: false };
}

function partOf(layer: TextLayer, words: string): Part {
  // The phone's bold is wide, and a caption needs its room more than its weight.
  const fallback = layer.lesser ? SYSTEM_FONT : FALLBACKS[layer.font];
  const { font, text } = measureInOneFont(words, layer.font, fallback);
  // Only capitals are spaced out, and a script that we don't know is left as the phone sets it.
  const wanted = font === layer.font ? (layer.tracking ?? 0) : 0;
  const tracking = words === words.toUpperCase() ? wanted : Math.min(wanted, 0);
  // A font with small letters needs a larger size to be as legible.
  const sizeLike = (other: DrawnFont, size: number): number =>
    (size * heightOf(other, "xHeight")) / heightOf(font, "xHeight");
  const least = layer.smallest ?? SMALLEST_TEXT;
  const smallest = Math.max(least, Math.floor(sizeLike(FONTS.sans, least)));
  const largest = Math.max(smallest, Math.min(layer.size, sizeLike(layer.font, layer.size)));
  const ems = text.reduce((sum, { width }) => sum + width, 0);
  const unbroken = (layer.frame.width - tracking * text.length) / ems;
  return { layer, text, font, tracking, largest, smallest, unbroken };
}

function settle(parts: readonly Part[]): Block[] {
  const at = (scale: number): Block[] => parts.map((part) => blockOf(part, scale));
  const largest = at(1);
  if (hasRoom(largest) && !splitsWord(largest)) return largest;

  let best = at(0);
  if (!hasRoom(best)) {
    const lesser = parts.length > 1 && parts.findLast(({ layer }) => layer.lesser);
    return lesser ? settle(parts.filter((part) => part !== lesser)) : cutToFit(best);
  }
  // A binary search for the largest scale that fits. A word is split only if no size keeps it whole.
  const mustSplit = splitsWord(best);
  for (let scale = 0, step = 0.5; step >= FINEST_STEP; step /= 2) {
    const tried = at(scale + step);
    if (hasRoom(tried) && (mustSplit || !splitsWord(tried))) [best, scale] = [tried, scale + step];
  }
  return best;
}

function blockOf(part: Part, scale: number): Block {
  const { layer, largest, smallest, unbroken } = part;
  const wraps = layer.paragraph && !layer.oneLine;
  const scaled = largest * (wraps ? scale : Math.max(scale, LEAST_COUNT));
  const wanted = wraps && unbroken < scaled * SQUEEZE ? scaled : Math.min(scaled, unbroken);
  const size = Math.max(smallest, Math.floor(wanted * 10) / 10);
  const block = { part, size, ...breakLines(part.text, roomAt(part, size)) };
  const most = layer.mayBreakOnce ? 2 : 1;
  return wraps || block.lines.length <= most ? block : cutTo(most, block);
}

function roomAt({ layer, tracking }: Part, size: number): Room {
  return { width: layer.frame.width / size, tracking: tracking / size };
}

function cutToFit(blocks: Block[]): Block[] {
  const most = Math.max(...blocks.map(({ lines }) => lines.length));
  if (most <= 1 || hasRoom(blocks)) return blocks;
  const longest = blocks.findLast(({ lines }) => lines.length === most);
  return cutToFit(blocks.map((block) => (block === longest ? cutTo(most - 1, block) : block)));
}

function cutTo(count: number, { part, size, lines }: Block): Block {
  const { width, tracking } = roomAt(part, size);
  const room = { width: width - widthInEms(ELLIPSIS, part.font) - tracking, tracking };
  const start = lines[count - 1]?.[0]?.offset ?? 0;
  const last = truncate(
    part.text.filter(({ offset }) => offset >= start),
    room,
  );
  return {
    part,
    size,
    lines: [...lines.slice(0, count - 1), last],
    splitsWord: false,
    isCut: true,
  };
}

function splitsWord(blocks: readonly Block[]): boolean {
  return blocks.some((block) => block.splitsWord);
}

function hasRoom(blocks: readonly Block[]): boolean {
  const layer = blocks[0]?.part.layer;
  return !layer?.paragraph || heightOfStack(blocks) <= layer.frame.height;
}

function heightOfStack(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block, index) => {
    const previous = blocks[index - 1];
    return sum + (previous ? gapBetween(previous, block) : 0) + inkOf(block).height;
  }, 0);
}

function gapBetween(...pair: [Block, Block]): number {
  const xHeights = pair.map(({ part, size }) => heightOf(part.font, "xHeight") * size);
  return GAP.ofSmaller * Math.min(...xHeights) + GAP.ofLarger * Math.max(...xHeights);
}

/** In points. Blocks stack by their ink, since fonts differ widely in the room that they keep around it. */
function inkOf({ part, size, lines }: Block): { above: number; leading: number; height: number } {
  // A little room stays under digits, which have no tails.
  let [above, below] = [heightOf(part.font, "digitHeight"), 0.1];
  for (const character of part.text) {
    above = Math.max(above, character.above);
    below = Math.max(below, character.below);
  }
  const leading = rounded(size * Math.max(above + below, LEADING * heightOf(part.font, "xHeight")));
  return {
    above: above * size,
    leading,
    height: (above + below) * size + leading * (lines.length - 1),
  };
}

function fitOf(block: Block, stack: readonly Block[]): TextFit {
  const { layer, font, tracking, text } = block.part;
  const { above, leading, height } = inkOf(block);
  const spare = layer.frame.height - heightOfStack(stack);
  const bottom =
    spare * ANCHORS[layer.anchor ?? "middle"] +
    heightOfStack(stack.slice(0, stack.indexOf(block) + 1));
  // Two lines in place of one share its middle.
  const lift = block.lines.length > 1 ? leading / 2 + Math.max(0, layer.size - block.size) / 3 : 0;
  const baseline = rounded(layer.paragraph ? bottom - height + above : layer.frame.height - lift);
  const lines = block.lines.map((line) => {
    const next = text.find(({ offset }) => offset > (line.at(-1)?.offset ?? 0));
    return { start: line[0]?.offset ?? 0, end: next?.offset };
  });
  return {
    font,
    size: block.size,
    tracking,
    baseline,
    leading,
    lines,
    isCut: block.isCut ?? false,
  };
}
