import { CloudError, type CloudFailure } from "@/services/CloudStore";

type Fault = "busy" | "full" | "noItem" | "noZone" | "off" | "staleToken" | "other";

/** By the raw value of `CKError.Code`. A partial failure has none: its items' codes decide. */
const FAULTS: Record<string, Fault> = {
  4: "busy", // networkFailure
  6: "busy", // serviceUnavailable
  7: "busy", // requestRateLimited
  9: "off", // notAuthenticated
  11: "noItem", // unknownItem
  21: "staleToken", // changeTokenExpired
  23: "busy", // zoneBusy
  25: "full", // quotaExceeded
  26: "noZone", // zoneNotFound
  28: "noZone", // userDeletedZone
  32: "off", // managedAccountRestricted
  34: "busy", // serverResponseLost
};

const FAILURES: Partial<Record<Fault, CloudFailure>> = { full: "full", off: "off" };

const TRIES = 3;

/** A longer wait is left to sync's own backoff, since a background run has about 30 seconds. */
const LONGEST_WAIT_SECONDS = 5;

/** For `catch`: recovers from the given faults, and passes any other error on. */
export function on<Result>(
  faults: Fault[],
  recover: (cause: unknown) => Result,
): (error: unknown) => Result {
  return (error) => {
    if (faults.includes(read(error).fault)) return recover(error);
    throw error;
  };
}

/** Tries again after a passing fault, and rejects only with a `CloudError`. */
export async function patiently<Result>(
  call: () => Promise<Result>,
  passing: Fault[] = ["busy"],
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await call();
    } catch (cause) {
      if (cause instanceof CloudError) throw cause;
      const { fault, retryAfterSeconds } = read(cause);
      const seconds = retryAfterSeconds || tries;
      if (!passing.includes(fault) || tries === TRIES || seconds > LONGEST_WAIT_SECONDS) {
        throw new CloudError(FAILURES[fault] ?? "unreachable", { cause });
      }
      await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
    }
  }
}

function read(error: unknown): { fault: Fault; retryAfterSeconds: number } {
  const code = String((error as { code?: unknown } | null)?.code);
  const [, codes = "", seconds] = /^CKError (\S+) (\S+)$/.exec(code) ?? [];
  const [fault = "other"] = codes.split(",").flatMap((each) => FAULTS[each] ?? []);
  return { fault, retryAfterSeconds: Number(seconds) };
}
