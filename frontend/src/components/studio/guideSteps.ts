import { type Message, msg } from "@/locales";
import type { PhonePlatform } from "@/services/Device";

export type Place = "home" | "lock" | "standBy";

export interface Guide {
  value: Place;
  steps: readonly (readonly [action: Message, detail: Message])[];
}

export const PLACE_NAMES: Record<Place, Message> = {
  home: msg("Home|short for the iPhone's Home Screen, at most 10 letters"),
  lock: msg("Lock Screen|as the iPhone calls it"),
  standBy: msg("StandBy|the iPhone's bedside mode, as Apple calls it"),
};

/** The first guide of each platform is the Home Screen's. */
export const GUIDES: Record<PhonePlatform, readonly [Guide, ...Guide[]]> = {
  ios: [
    {
      value: "home",
      steps: [
        [
          msg("Hold your Home Screen|touch and hold, on an iPhone"),
          msg("Press an empty spot until the apps wiggle."),
        ],
        [
          msg("Tap Edit, then Add Widget|the iPhone's own buttons"),
          msg("It's in the top corner. An older iPhone shows a plus.|the + sign"),
        ],
        [msg("Search for SinceWe"), msg("Swipe through Counter, Countdown and Notes.")],
        [
          msg("Tap Add Widget|the iPhone's own button"),
          msg("It counts on by itself, every midnight."),
        ],
      ],
    },
    {
      value: "lock",
      steps: [
        [
          msg("Hold your Lock Screen|touch and hold"),
          msg("Unlock your iPhone first, without swiping up."),
        ],
        [msg("Tap Customise|the iPhone's own button"), msg("Choose Lock Screen if it asks.")],
        [
          msg("Tap Add Widgets|the iPhone's own button"),
          msg("Or tap the date, for one line above the clock."),
        ],
        [msg("Pick SinceWe"), msg("Choose Counter, Countdown or Notes, then tap Done.")],
      ],
    },
    {
      value: "standBy",
      steps: [
        [msg("Charge your iPhone on its side"), msg("Lock it, and StandBy starts by itself.")],
        [
          msg("Hold a widget|touch and hold"),
          msg("Either side will do.|the widget on the left or the right"),
        ],
        [msg("Tap the plus|the + sign"), msg("Then search for SinceWe.")],
        [
          msg("Tap Add Widget|the iPhone's own button"),
          msg("Your count keeps you company through the night."),
        ],
      ],
    },
  ],
  android: [
    {
      value: "home",
      steps: [
        [
          msg("Hold your home screen|touch and hold, on Android"),
          msg("Press an empty spot until a menu opens."),
        ],
        [msg("Tap Widgets"), msg("Then search for SinceWe, or scroll down to it.")],
        [msg("Drag a widget into place"), msg("Choose Counter, Countdown or Notes, or all three.")],
        [msg("Stretch it to fit"), msg("Hold it and pull an edge. Each size has its own design.")],
      ],
    },
  ],
};
