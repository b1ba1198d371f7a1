import { CloudError, type CloudFailure } from "@/services/CloudStore";

import { SyncInterrupted } from "../replication/Round";

/** Runs steps in order, so that one that fails holds no other back, and then throws the first failure. */
export async function eachDespiteFailure(...steps: (() => unknown)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      if (error instanceof SyncInterrupted) throw error;
      failures.push(error);
    }
  }
  // The user can do something about their own full cloud, so that comes before the partner's.
  if (failures.length > 0)
    throw failures.find((error) => !isCloudFailure(error, "partner_full")) ?? failures[0];
}

export function isCloudFailure(error: unknown, failure: CloudFailure): boolean {
  return error instanceof CloudError && error.failure === failure;
}
