import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

const SLICE_MS = 10;

/**
 * Keeps a long job from freezing the screen: `await pause()` between its steps. A pause costs next
 * to nothing until 10 ms have passed, and then lets taps, drawing and other jobs run first.
 *
 * It waits in React's scheduler, which is a queue of the JavaScript thread itself. A timer would
 * cost a frame each time and stands still while an Android app is off screen, and React Native's
 * `setImmediate` lets nothing in. A job still stops while the system suspends the whole app.
 */
export function timeSlice(): () => Promise<void> {
  let startedAt = performance.now();
  return async () => {
    if (performance.now() - startedAt < SLICE_MS) return;
    await new Promise<void>((resume) => {
      unstable_scheduleCallback(unstable_LowPriority, () => resume());
    });
    startedAt = performance.now();
  };
}
