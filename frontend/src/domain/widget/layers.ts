import type { Point, Rect } from "../geometry";
import { FONTS } from "./fonts";
import { PALETTE } from "./palette";
import { rounded } from "./path";
import type { Color, GradientLayer, Layer, Path, PathLayer, Template, TextLayer } from "./scene";
import { rectanglePath } from "./shapes";

export type TextOptions = Partial<Omit<TextLayer, "kind" | "text" | "frame">>;

const DIRECTIONS = {
  down: { from: { x: 0, y: 0 }, to: { x: 0, y: 1 } },
  across: { from: { x: 0, y: 0 }, to: { x: 1, y: 0 } },
  diagonal: { from: { x: 0, y: 0 }, to: { x: 1, y: 1 } },
};

export function box(x: number, y: number, width: number, height: number): Rect {
  return { x: rounded(x), y: rounded(y), width: rounded(width), height: rounded(height) };
}

/** A negative margin grows the frame. */
export function inset({ x, y, width, height }: Rect, margin: number): Rect {
  return box(x + margin, y + margin, width - 2 * margin, height - 2 * margin);
}

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** One line that stands on the frame's bottom edge. The frame's height is its font size. */
export function line(text: Template, frame: Rect, options?: TextOptions): TextLayer {
  const defaults = { font: FONTS.sans, size: frame.height, color: PALETTE.white };
  return { kind: "text", text, frame, align: "left", ...defaults, ...options };
}

export function paragraph(
  text: Template,
  frame: Rect,
  options: TextOptions & { size: number },
): TextLayer {
  return line(text, frame, { align: "center", paragraph: true, ...options });
}

/** One text of a stack. */
export type Stacked = TextOptions & Pick<TextLayer, "text" | "size">;

/** Texts that share a frame, from top to bottom, and make room for each other. */
export function stack(frame: Rect, shared: TextOptions, ...texts: Stacked[]): TextLayer[] {
  return texts.map(({ text, ...own }) => line(text, frame, { paragraph: true, ...shared, ...own }));
}

/** The colours are spread evenly. */
export function gradient(
  frame: Rect,
  colors: Color[],
  direction: keyof typeof DIRECTIONS = "down",
): GradientLayer {
  const stops = colors.map((color, index) => ({ at: rounded(index / (colors.length - 1)), color }));
  return { kind: "gradient", frame, ...DIRECTIONS[direction], stops };
}

export function filled(frame: Rect, fill: Color, path: Path = rectanglePath(frame)): PathLayer {
  return { kind: "path", frame, path, fill };
}

export function stroked(frame: Rect, color: Color, width: number, path: Path): PathLayer {
  return { kind: "path", frame, path, stroke: { color, width } };
}

/** Turns several layers as one piece, about a point. */
export function turned(layers: Layer[], degrees: number, pivot: Point): Layer[] {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return layers.map((layer) => {
    const { width, height } = layer.frame;
    const centre = centreOf(layer.frame);
    const [dx, dy] = [centre.x - pivot.x, centre.y - pivot.y];
    const [x, y] = [pivot.x + dx * cos - dy * sin, pivot.y + dx * sin + dy * cos];
    const frame = box(x - width / 2, y - height / 2, width, height);
    return { ...layer, frame, rotation: (layer.rotation ?? 0) + degrees };
  });
}
