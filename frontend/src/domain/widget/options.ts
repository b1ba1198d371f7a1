import { type Message, msg } from "@/locales";

import { type FontName, FONTS } from "./fonts";
import type { Effects } from "./images/picture";

type Catalogue<Detail> = Readonly<Record<string, { name: Message } & Detail>>;

/** `auto` leaves the choice to the style. */
export const NUMBER_FONTS: Catalogue<{ font?: FontName }> = {
  auto: { name: msg("Auto|typeface: the style chooses") },
  serif: { name: msg("Serif|typeface"), font: FONTS.serif },
  sans: { name: msg("Modern|typeface"), font: FONTS.sansBold },
  poster: { name: msg("Poster|typeface"), font: FONTS.poster },
  hand: { name: msg("Script|typeface: handwriting"), font: FONTS.hand },
  italic: { name: msg("Italic|typeface"), font: FONTS.italic },
  round: { name: msg("Round|typeface"), font: FONTS.round },
  thin: { name: msg("Thin|typeface"), font: FONTS.thin },
};

type Channels = [red: number, green: number, blue: number];

const LUMA: Channels = [0.2126, 0.7152, 0.0722];
const FROST = 0.03;

export const FILTERS: Catalogue<{ matrix?: number[] }> = {
  none: { name: msg("None|photo filter") },
  warm: { name: msg("Warm|photo filter"), matrix: grade(0.95, [1.06, 0.98, 0.8], [0.05, 0.03, 0]) },
  mono: {
    name: msg("Mono|photo filter: black and white"),
    matrix: grade(0, [1.14, 1.14, 1.14], [-0.06, -0.06, -0.06]),
  },
  fade: {
    name: msg("Fade|photo filter: faded"),
    matrix: grade(0.68, [0.78, 0.77, 0.75], [0.18, 0.17, 0.18]),
  },
  vivid: {
    name: msg("Vivid|photo filter"),
    matrix: grade(1.4, [1.08, 1.08, 1.08], [-0.04, -0.04, -0.04]),
  },
};

export const COLLAGES: Catalogue<unknown> = {
  none: { name: msg("One photo|collage layout") },
  side: { name: msg("Side by side|collage layout") },
  stacked: { name: msg("Stacked|collage layout") },
};

export function effectsOf(filter: string, blurred: boolean): Effects {
  return { matrix: FILTERS[filter]?.matrix ?? null, blur: blurred ? FROST : 0 };
}

/** Scales the saturation, then multiplies each channel by its gain and adds its lift. */
function grade(saturation: number, gains: Channels, lifts: Channels): number[] {
  const rows = gains.flatMap((gain, row) => {
    const mix = LUMA.map(
      (luma, column) => luma * (1 - saturation) + (row === column ? saturation : 0),
    );
    return [...mix.map((share) => share * gain), 0, lifts[row] ?? 0];
  });
  return [...rows, 0, 0, 0, 1, 0];
}
