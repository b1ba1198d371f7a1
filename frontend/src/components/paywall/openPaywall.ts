import { router } from "expo-router";

import type { PlusFeature } from "@/domain/plus/allowance";

const OPTIONS = ["style", "font", "filter", "caption", "collage", "accent", "appIcon"] as const;

/** The locked option that was tapped, for the paywall to show. */
export type Wanted = Partial<Record<(typeof OPTIONS)[number], string>>;

/** A route's parameters are text, so the function waits here. There is one paywall at a time. */
let lockedAction: (() => void) | undefined;

/** `onUnlocked` is what the user was trying to do. It runs if they leave the paywall with Plus. */
export function openPaywall(feature?: PlusFeature, onUnlocked?: () => void, wanted?: Wanted): void {
  lockedAction = onUnlocked;
  router.navigate({ pathname: "/paywall", params: { feature, ...wanted } });
}

/** Gives the action once, so that a later purchase can't finish one that was given up. */
export function takeLockedAction(): (() => void) | undefined {
  const action = lockedAction;
  lockedAction = undefined;
  return action;
}

/** A link can carry anything, and a repeated parameter arrives as a list. */
export function readWanted(params: Record<string, unknown>): Wanted {
  const given = OPTIONS.filter((name) => typeof params[name] === "string");
  return Object.fromEntries(given.map((name) => [name, params[name]]));
}
