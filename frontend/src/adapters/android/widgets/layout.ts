import type { Rect, Size } from "@/domain/geometry";
import { type HomeSize, type TextLayer, WIDGET_SIZES } from "@/domain/widget/scene";
import { lineBox, type TextLine } from "@/domain/widget/text/textLines";

/** Midway, by ratio, between a square scene and the medium one. */
const WIDE = Math.sqrt(WIDGET_SIZES.medium.width / WIDGET_SIZES.medium.height);
/** A row of four cells on a narrow phone. Drawn any smaller, a scene's text is hard to read. */
const LEAST_SCALE = 0.85;

const ALIGNED_AT = { left: 0, center: 0.5, right: 1 };

/** A launcher's widget can be any size. It gets the scene of its shape, if that stays legible. */
export function sizeFor(frame: Size): HomeSize {
  const roomy = frame.width / frame.height > WIDE ? "medium" : "large";
  const least = Math.min(LEAST_SCALE, scaleIn(frame, WIDGET_SIZES.small));
  return scaleIn(frame, WIDGET_SIZES[roomy]) >= least ? roomy : "small";
}

export function scaleIn(frame: Size, scene: Size): number {
  return Math.min(frame.width / scene.width, frame.height / scene.height);
}

/** Where a line's view goes. A view turns about its own centre, and a layer about its frame's. */
export function textBox(layer: TextLayer, line: TextLine): Rect {
  const { frame, rotation = 0, align } = layer;
  const { top, height: lineHeight } = lineBox(line);
  // With room to spare, so that a letter larger than we reckoned is neither wrapped nor cut off.
  const [width, height] = [frame.width * 2, lineHeight * 1.5];
  const across = frame.width * (0.5 - ALIGNED_AT[align]);
  const down = top + (height - frame.height) / 2;
  const angle = (rotation * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return {
    x: frame.x + (frame.width - width) / 2 + across * cos - down * sin,
    y: frame.y + (frame.height - height) / 2 + across * sin + down * cos,
    width,
    height,
  };
}
