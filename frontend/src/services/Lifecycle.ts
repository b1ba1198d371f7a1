import type { Unsubscribe } from "./Unsubscribe";

export interface Lifecycle {
  /** False in the background, and in a task that runs with no screen. */
  isOnScreen(): boolean;
  /** Resolves once the screen has nothing left to draw, and at once with no screen. */
  whenIdle(): Promise<void>;
  onChange(listener: (onScreen: boolean) => void): Unsubscribe;
}
