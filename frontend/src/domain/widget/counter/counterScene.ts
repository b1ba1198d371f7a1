import { box } from "../layers";
import type { Look } from "./look";
import { type WidgetImage, imageNamed } from "../images/widgetImage";
import {
  LOCK_SIZES,
  type LockSize,
  PHOTO_SIZES,
  type Scene,
  WIDGET_SIZES,
  type WidgetSize,
} from "../scene";
import { LOCK_SCREEN } from "../styles/lockScreen";

const SPOKEN = "{spokenCount} {phrase}. Next: {next}, {nextWhen}.";

export function counterScene({ style, choices }: Look, size: WidgetSize): Scene {
  const { width, height } = WIDGET_SIZES[size];
  const scene = { width, height, label: SPOKEN, route: "/" };
  if (isLockSize(size)) return { ...scene, layers: LOCK_SCREEN[size](style, choices) };
  return {
    ...scene,
    label: choices.hasCaption ? `${SPOKEN} {caption}` : SPOKEN,
    background: size === "standBy" ? undefined : style.background,
    layers: style[size]({ ...choices, size, whole: box(0, 0, width, height) }),
  };
}

/** Every shape in which the look shows a photo. */
export function imagesFor(look: Look): WidgetImage[] {
  const layers = PHOTO_SIZES.flatMap((size) => counterScene(look, size).layers);
  return layers.filter((layer) => layer.kind === "photo").map(({ image }) => imageNamed(image));
}

function isLockSize(size: WidgetSize): size is LockSize {
  return LOCK_SIZES.some((lockSize) => lockSize === size);
}
