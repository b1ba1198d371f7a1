import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// The system answers late, so one shared answer is kept for every view to start from.
let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  reduced = value;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener("reduceMotionChanged", update);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
