import { translator } from "@/locales";

import { FONTS } from "./fonts";
import { box, filled, gradient, inset, line, paragraph } from "./layers";
import { PALETTE } from "./palette";
import { type Face, type Layer, WIDGET_SIZES, type WidgetSize } from "./scene";
import { heartPath } from "./shapes";
import { withFits, withFitSlots } from "./text/fitSlots";

/** What a widget shows when the app has left it nothing for today. */
export function openAppFace(size: WidgetSize, route: string, locale: string): Face {
  const t = translator(locale);
  const request = t("Open SinceWe|on a widget with nothing to show, at most 20 letters");
  const scene = {
    ...WIDGET_SIZES[size],
    layers: withFitSlots(size, layers(size, request)),
    label: request,
    route,
  };
  return { scene, slots: withFits([scene], {}) };
}

function layers(size: WidgetSize, request: string): Layer[] {
  const { width, height } = WIDGET_SIZES[size];
  const whole = box(0, 0, width, height);
  const words = { font: FONTS.sansBold, size: 16, align: "center" } as const;
  if (size === "inline") return [line(request, box(0, 0, width, 19), words)];
  if (size === "circular" || size === "rectangular") {
    return [paragraph(request, inset(whole, 8), words)];
  }
  const heart = box(width / 2 - 17, height / 2 - 34, 34, 31);
  return [
    gradient(whole, [PALETTE.plum, PALETTE.night]),
    filled(heart, PALETTE.thread, heartPath(heart)),
    line(request, box(16, height / 2 + 10, width - 32, 16), words),
  ];
}
