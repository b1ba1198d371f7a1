import { CloudError } from "@/services/CloudStore";

import { Overtaken } from "./Overtaken";

type Step = () => Promise<unknown>;

/** Runs steps in order, so that one that fails holds no other back, and then throws the failure. */
export function eachDespiteFailure(...steps: Step[]): Promise<void> {
  return eachDespite((error) => !(error instanceof Overtaken), steps);
}

/** A full cloud can still be read, so only that failure waits for the later steps. */
export function eachDespiteFullCloud(steps: readonly Step[]): Promise<void> {
  return eachDespite(isFullCloud, steps);
}

async function eachDespite(
  canWait: (error: unknown) => boolean,
  steps: readonly Step[],
): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    await step().catch((error: unknown) => {
      if (!canWait(error)) throw error;
      failures.push(error);
    });
  }
  // "Full" is thrown only when it is all that went wrong, and so means that every read succeeded.
  if (failures.length > 0) throw failures.find((error) => !isFullCloud(error)) ?? failures[0];
}

export function isFullCloud(error: unknown): boolean {
  return error instanceof CloudError && error.failure === "full";
}
