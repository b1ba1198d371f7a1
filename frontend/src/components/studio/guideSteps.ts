import type { PhonePlatform } from "@/services/Device";

export type Place = "home" | "lock" | "standBy";

export interface Guide {
  value: Place;
  label: string;
  steps: readonly (readonly [action: string, detail: string])[];
}

/** The first guide of each platform is the Home Screen's. */
export const GUIDES: Record<PhonePlatform, readonly [Guide, ...Guide[]]> = {
  ios: [
    {
      value: "home",
      label: "Home",
      steps: [
        ["Hold your Home Screen", "Press an empty spot until the apps wiggle."],
        ["Tap Edit, then Add Widget", "It's in the top corner. An older iPhone shows a plus."],
        ["Search for SinceWe", "Swipe through Counter, Countdown and Notes."],
        ["Tap Add Widget", "It counts on by itself, every midnight."],
      ],
    },
    {
      value: "lock",
      label: "Lock Screen",
      steps: [
        ["Hold your Lock Screen", "Unlock your iPhone first, without swiping up."],
        ["Tap Customise", "Choose Lock Screen if it asks."],
        ["Tap Add Widgets", "Or tap the date, for one line above the clock."],
        ["Pick SinceWe", "Choose Counter, Countdown or Notes, then tap Done."],
      ],
    },
    {
      value: "standBy",
      label: "StandBy",
      steps: [
        ["Charge your iPhone on its side", "Lock it, and StandBy starts by itself."],
        ["Hold a widget", "Either side will do."],
        ["Tap the plus", "Then search for SinceWe."],
        ["Tap Add Widget", "Your count keeps you company through the night."],
      ],
    },
  ],
  android: [
    {
      value: "home",
      label: "Home",
      steps: [
        ["Hold your home screen", "Press an empty spot until a menu opens."],
        ["Tap Widgets", "Then search for SinceWe, or scroll down to it."],
        ["Drag a widget into place", "Choose Counter, Countdown or Notes, or all three."],
        ["Stretch it to fit", "Hold it and pull an edge. Each size has its own design."],
      ],
    },
  ],
};
