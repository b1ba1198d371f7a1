import { AppState, type AppStateStatus } from "react-native";

import type { Lifecycle } from "@/services/Lifecycle";

import { whenIdle } from "./whenIdle";

/** An iPhone's app is inactive under Face ID, a purchase sheet or Control Centre. */
const shows = (state: AppStateStatus): boolean => state === "active" || state === "inactive";

export function createLifecycle(finishInBackground: Lifecycle["finishInBackground"]): Lifecycle {
  return {
    isOnScreen: () => shows(AppState.currentState),
    whenIdle: async () => (shows(AppState.currentState) ? whenIdle() : undefined),
    finishInBackground,
    onChange(listener) {
      let onScreen = shows(AppState.currentState);
      const subscription = AppState.addEventListener("change", (state) => {
        if (shows(state) === onScreen) return;
        onScreen = !onScreen;
        listener(onScreen);
      });
      return () => subscription.remove();
    },
  };
}
