import { router } from "expo-router";

import type { PlusFeature } from "@/domain/plus/allowance";

const OPTIONS = ["style", "font", "filter", "caption", "collage", "accent", "appIcon"] as const;

/** The locked option that was tapped, for the paywall to show. */
export type Wanted = Partial<Record<(typeof OPTIONS)[number], string>>;

export function openPaywall(feature?: PlusFeature, wanted?: Wanted): void {
  router.navigate({ pathname: "/paywall", params: { feature, ...wanted } });
}

/** A link can carry anything, and a repeated parameter arrives as a list. */
export function readWanted(params: Record<string, unknown>): Wanted {
  const given = OPTIONS.filter((name) => typeof params[name] === "string");
  return Object.fromEntries(given.map((name) => [name, params[name]]));
}
