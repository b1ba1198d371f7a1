import type { Rect, Size } from "@/domain/geometry";
import { type HomeSize, type TextLayer, WIDGET_SIZES } from "@/domain/widget/scene";
import { lineBox, type TextLine } from "@/domain/widget/text/textLines";

const { small, medium, large } = WIDGET_SIZES;

// Each lies midway, by ratio, between the two scenes that it parts.
const WIDE = Math.sqrt(medium.width / medium.height);
const ROOMY = Math.sqrt(small.width * large.width);

const ALIGNED_AT = { left: 0, center: 0.5, right: 1 };

/** A launcher's widget can be any size, so it gets the scene that suits its shape best. */
export function sizeFor({ width, height }: Size): HomeSize {
  if (width / height > WIDE) return "medium";
  return Math.min(width, height) > ROOMY ? "large" : "small";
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
