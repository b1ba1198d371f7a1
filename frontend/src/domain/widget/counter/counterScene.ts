import type { Look } from "./look";
import { imageNamed, type WidgetImage } from "../images/widgetImage";
import { WIDGET_ROUTES } from "../kinds";
import { box } from "../layers";
import {
  isLockSize,
  PHOTO_SIZES,
  type PhotoSize,
  type Scene,
  WIDGET_SIZES,
  type WidgetSize,
} from "../scene";
import { celebration } from "../styles/celebration";
import { LOCK_SCREEN } from "../styles/lockScreen";
import type { Canvas, Choices } from "../styles/WidgetStyle";
import { withFitSlots } from "../text/fitSlots";

const SPOKEN = {
  counter: "{spokenCount}{afterCount}. Next: {next}, {nextWhen}.{spokenCaption}",
  countdown: "Countdown: {next}, {nextWhen}.",
};

export function counterScene({ kind, style, choices }: Look, size: WidgetSize): Scene {
  const { width, height } = WIDGET_SIZES[size];
  const scene = { width, height, label: SPOKEN[kind], route: WIDGET_ROUTES[kind] };
  if (isLockSize(size))
    return { ...scene, layers: withFitSlots(size, LOCK_SCREEN[size](style, choices)) };

  const canvas = canvasOf(choices, size);
  const layers = withFitSlots(size, style[size](canvas));
  return {
    ...scene,
    background: size === "standBy" ? undefined : style.background,
    layers: [...layers, ...celebration(canvas, layers)],
  };
}

/** Every shape in which the look shows a photo. */
export function imagesFor({ style, choices }: Look): WidgetImage[] {
  const layers = PHOTO_SIZES.flatMap((size) => style[size](canvasOf(choices, size)));
  return layers.filter((layer) => layer.kind === "photo").map(({ image }) => imageNamed(image));
}

function canvasOf(choices: Choices, size: PhotoSize): Canvas {
  const { width, height } = WIDGET_SIZES[size];
  return { ...choices, size, whole: box(0, 0, width, height) };
}
