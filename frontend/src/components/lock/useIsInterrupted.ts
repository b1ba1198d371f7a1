import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** On iOS the app switcher shows a live app, which is not yet in the background. */
export function useIsInterrupted(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === "inactive");
}
