import { bold } from "./bold";
import { calendar } from "./calendar";
import { classic } from "./classic";
import { glass } from "./glass";
import { heart } from "./heart";
import { minimal } from "./minimal";
import { nextUp } from "./nextUp";
import { polaroid } from "./polaroid";
import { split } from "./split";
import { stamp } from "./stamp";
import type { WidgetStyle } from "./WidgetStyle";

export const STYLES: Readonly<Record<string, WidgetStyle>> = {
  classic,
  bold,
  polaroid,
  glass,
  minimal,
  nextUp,
  stamp,
  heart,
  split,
  calendar,
};

/** A style from a newer release shows as Classic. */
export function styleNamed(name: string): WidgetStyle {
  return (Object.hasOwn(STYLES, name) && STYLES[name]) || classic;
}
