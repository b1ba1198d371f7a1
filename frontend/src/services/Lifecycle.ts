import type { Unsubscribe } from "./Unsubscribe";

export interface Lifecycle {
  /** False in the background, and in a task that runs with no screen. */
  isOnScreen(): boolean;
  /** Only on Android, where a picker or a dialog that the app opens takes it off screen. */
  hasSystemScreenOpen?(): boolean;
  /** Resolves once the screen has nothing left to draw, and at once with no screen. */
  whenIdle(): Promise<void>;
  /** Asks the system to keep the app running, with its timers and network, until the work ends. */
  finishInBackground<Result>(work: () => Promise<Result>): Promise<Result>;
  onChange(listener: (onScreen: boolean) => void): Unsubscribe;
}
