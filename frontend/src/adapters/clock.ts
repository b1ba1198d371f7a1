import { millisecondsInMinute } from "date-fns/constants";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import type { Clock } from "@/services/Clock";

export const clock: Clock = {
  now: () => Date.now(),
  // Asks the system each time, since the JavaScript engine may keep the zone that it started in.
  timeZone: () => getCalendars()[0].timeZone ?? "UTC",
  onTick(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const awaitNextMinute = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    };
    const tick = (): void => {
      awaitNextMinute();
      listener();
    };
    awaitNextMinute();
    // Timers stand still while the app is suspended.
    const waking = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  },
};
