/** Runs steps in order, so that one too big for a full cloud holds no other back, then throws the first failure. */
export async function eachDespiteFailure(...steps: (() => Promise<void>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) await step().catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
