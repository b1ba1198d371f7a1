import type { Unsubscribe } from "./Unsubscribe";

export interface Lifecycle {
  /** False in the background, and in a task that runs with no screen. */
  isOnScreen(): boolean;
  onChange(listener: (onScreen: boolean) => void): Unsubscribe;
}
