import { translator } from "@/locales";
import { type Language, languageOf } from "@sincewe/protocol/language";

import type { Look } from "./look";
import { imageNamed, type WidgetImage } from "../images/widgetImage";
import { WIDGET_ROUTES } from "../kinds";
import { box } from "../layers";
import {
  isLockSize,
  PHOTO_SIZES,
  type PhotoSize,
  type Scene,
  type Template,
  WIDGET_SIZES,
  type WidgetSize,
} from "../scene";
import { celebration } from "../styles/celebration";
import { LOCK_SCREEN } from "../styles/lockScreen";
import type { Canvas } from "../styles/WidgetStyle";
import { withFitSlots } from "../text/fitSlots";

/** Their phrases begin with a unit that belongs to the number before it: "100", "일 함께". */
const UNIT_IS_SUFFIX: readonly Language[] = ["ja", "ko", "zh-Hans"];

export function counterScene(look: Look, size: WidgetSize): Scene {
  const { kind, style, choices } = look;
  const scene = { ...WIDGET_SIZES[size], label: spokenLabel(look), route: WIDGET_ROUTES[kind] };
  if (isLockSize(size))
    return { ...scene, layers: withFitSlots(size, LOCK_SCREEN[size](style, choices)) };

  const canvas = canvasOf(look, size);
  const layers = withFitSlots(size, style[size](canvas));
  return {
    ...scene,
    background: size === "standBy" ? undefined : style.background,
    layers: [...layers, ...celebration(canvas, layers)],
  };
}

/** Every shape in which the look shows a photo. */
export function imagesFor(look: Look): WidgetImage[] {
  const layers = PHOTO_SIZES.flatMap((size) => look.style[size](canvasOf(look, size)));
  return layers.filter((layer) => layer.kind === "photo").map(({ image }) => imageNamed(image));
}

function spokenLabel({ kind, locale }: Look): Template {
  const t = translator(locale);
  const [count, title, when] = ["{beforeCount}{spokenCount}{afterCount}", "{next}", "{nextWhen}"];
  if (kind === "countdown") {
    return t("Countdown: {title}, {when}.|spoken: Countdown: Lisbon, in 12 days.", { title, when });
  }
  const label = t(
    "{count}. Next: {title}, {when}.|spoken: 430 days together. Next: Lisbon, in 12 days.",
    { count, title, when },
  );
  return `${label}{spokenCaption}`;
}

function canvasOf({ choices, locale }: Look, size: PhotoSize): Canvas {
  const { width, height } = WIDGET_SIZES[size];
  const mayPhraseLead = !UNIT_IS_SUFFIX.includes(languageOf(locale) ?? "en");
  return {
    ...choices,
    size,
    whole: box(0, 0, width, height),
    t: translator(locale),
    mayPhraseLead,
  };
}
