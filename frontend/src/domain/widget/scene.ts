import type { Point, Rect, Size } from "../geometry";
import type { FontName } from "./fonts";

/** The sizes that scenes are designed at, in points. */
export const WIDGET_SIZES = {
  small: { width: 170, height: 170 },
  medium: { width: 364, height: 170 },
  large: { width: 364, height: 382 },
  standBy: { width: 170, height: 170 },
  circular: { width: 76, height: 76 },
  rectangular: { width: 172, height: 76 },
  inline: { width: 257, height: 26 },
} satisfies Record<string, Size>;

export const HOME_SIZES = ["small", "medium", "large"] as const;
export const PHOTO_SIZES = [...HOME_SIZES, "standBy"] as const;
export const LOCK_SIZES = ["circular", "rectangular", "inline"] as const;

export type WidgetSize = keyof typeof WIDGET_SIZES;
export type HomeSize = (typeof HOME_SIZES)[number];
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type LockSize = (typeof LOCK_SIZES)[number];

export function isLockSize(size: WidgetSize): size is LockSize {
  return LOCK_SIZES.some((lockSize) => lockSize === size);
}

/** In points, wherever the system doesn't round a widget itself. */
export const WIDGET_CORNER = 23;

/** `#RRGGBB` or `#RRGGBBAA`. */
export type Color = string;

/** Text in which each `{name}` stands for a slot's value. */
export type Template = string;
export type Slots = Readonly<Record<string, string>>;

/**
 * One letter a step: M and L take the next 2 numbers, C takes 6 and Z none. The numbers are points
 * from the top left of the layer's frame.
 */
export interface Path {
  steps: string;
  numbers: number[];
}

interface Placed {
  frame: Rect;
  /** Whole degrees, clockwise about the frame's centre. */
  rotation?: number;
  /** The layer is drawn only while this slot has a value. */
  when?: string;
}

export interface PhotoLayer extends Placed {
  kind: "photo";
  /** A file in the widgets' container. It covers the frame; a missing one draws nothing. */
  image: Template;
  clip?: Path;
}

export interface GradientLayer extends Placed {
  kind: "gradient";
  /** From 0 to 1 across the frame. */
  from: Point;
  to: Point;
  stops: { at: number; color: Color }[];
  clip?: Path;
}

export interface PathLayer extends Placed {
  kind: "path";
  path: Path;
  fill?: Color;
  /** With round caps and joins. */
  stroke?: { color: Color; width: number };
  /** A slot holding how much of the stroke to draw, from 0 to 1. */
  progress?: string;
}

export interface TextLayer extends Placed {
  kind: "text";
  text: Template;
  font: FontName;
  /** The largest size. */
  size: number;
  /** The smallest size, on a card, whose units aren't points. */
  smallest?: number;
  color: Color;
  align: "left" | "center" | "right";
  /** Points added after each character. Only a text that is all capitals is spaced out. */
  tracking?: number;
  /**
   * A paragraph wraps inside its frame, and paragraphs with the same frame stack in it. Other text
   * is one line, whose baseline is the frame's bottom.
   */
  paragraph?: boolean;
  /** Where paragraphs sit in their frame's height; in the middle if left out. */
  anchor?: "top" | "bottom";
  /** A paragraph that never wraps, such as a count. */
  oneLine?: boolean;
  /** On a card, a line that is too long at its smallest size breaks in two before it is cut. */
  mayBreakOnce?: boolean;
  /** A paragraph that is dropped before another in its stack is cut short. */
  lesser?: boolean;
  /** The slot that holds the outcome of all the above: a `TextFit`. */
  fit?: string;
  shadow?: { color: Color; radius: number };
}

export type Layer = PhotoLayer | GradientLayer | PathLayer | TextLayer;

export interface Scene extends Size {
  /** Left out on StandBy and the Lock Screen, which bring their own. */
  background?: Color;
  /** Back to front, except that text is always above the rest. */
  layers: Layer[];
  /** What a screen reader says for the whole widget. */
  label: Template;
  /** The screen that a tap opens. */
  route: string;
}

/** All that a renderer needs to draw one widget, apart from its images. */
export interface Face {
  scene: Scene;
  slots: Slots;
}
