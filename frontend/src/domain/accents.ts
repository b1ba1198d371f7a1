import { type Message, msg } from "@/locales";

export interface Accent {
  title: Message;
  /** For the thread, icons and other shapes. */
  shape: string;
  /** For words on any of the app's surfaces. */
  text: string;
  /** Under white words. */
  gradient: readonly [string, string];
}

export const ACCENTS = {
  red: {
    title: msg("Red|a colour"),
    shape: "#E63946",
    text: "#F2626D",
    gradient: ["#D62F3D", "#9B2333"],
  },
  rose: {
    title: msg("Rose|a colour"),
    shape: "#F06FA6",
    text: "#F78FBB",
    gradient: ["#C9367A", "#8E2458"],
  },
  amber: {
    title: msg("Amber|a colour"),
    shape: "#F29E38",
    text: "#F7B562",
    gradient: ["#B25A0B", "#823C0C"],
  },
  jade: {
    title: msg("Jade|a colour"),
    shape: "#3DBE94",
    text: "#62D2AD",
    gradient: ["#12805F", "#0D5845"],
  },
  sky: {
    title: msg("Sky|a colour"),
    shape: "#4FA3F0",
    text: "#7DBBF5",
    gradient: ["#2470CC", "#1C4A92"],
  },
  lilac: {
    title: msg("Lilac|a colour"),
    shape: "#A583F5",
    text: "#BBA1F8",
    gradient: ["#7B52DB", "#54359E"],
  },
} as const satisfies Record<string, Accent>;

type AccentName = keyof typeof ACCENTS;

export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];

/** The one accent that needs no Plus. */
export const DEFAULT_ACCENT: AccentName = "red";

/** A name from a newer release gets the default. */
export function accentNamed(name: string): Accent {
  return ACCENTS[ACCENT_NAMES.find((known) => known === name) ?? DEFAULT_ACCENT];
}
