import type { Lifecycle } from "@/services/Lifecycle";
import type { Unsubscribe } from "@/services/Unsubscribe";

/** How long an app runs on after it has left the screen. */
const GRACE_MS = 3000;
/** The most that an iPhone grants an app that asks for time. */
const LONGEST_HOLD_MS = 30_000;

/** Suspends an app that is off screen and has not asked for time, as both systems do. */
export class Freezer {
  /** Null while the app runs. Otherwise it resolves when the app runs again. */
  thaw: Promise<void> | null = null;
  readonly stop: Unsubscribe;
  private resume?: () => void;
  private countdown?: ReturnType<typeof setTimeout>;
  private readonly holds = new Set<unknown>();

  constructor(private readonly lifecycle: Lifecycle) {
    const unsubscribe = lifecycle.onChange(() => this.review());
    this.stop = () => {
      unsubscribe();
      clearTimeout(this.countdown);
    };
    this.review();
  }

  keepAwake = async <Result>(work: () => Promise<Result>): Promise<Result> => {
    const release = (): void => {
      clearTimeout(limit);
      if (this.holds.delete(limit)) this.review();
    };
    const limit = setTimeout(release, LONGEST_HOLD_MS);
    this.holds.add(limit);
    this.review();
    return work().finally(release);
  };

  private review(): void {
    clearTimeout(this.countdown);
    this.thaw = null;
    this.resume?.();
    if (this.lifecycle.isOnScreen() || this.holds.size > 0) return;
    this.countdown = setTimeout(() => {
      this.thaw = new Promise((resolve) => (this.resume = resolve));
    }, GRACE_MS);
  }
}
