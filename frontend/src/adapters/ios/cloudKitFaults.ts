import { CloudError, type CloudFailure } from "@/services/CloudStore";

type Fault = "full" | "noItem" | "noZone" | "off" | "onHold" | "other";

/** By the raw value of `CKError.Code`. A partial failure has none: its items' codes decide. */
const FAULTS: Record<string, Fault> = {
  9: "off", // notAuthenticated
  11: "noItem", // unknownItem
  25: "full", // quotaExceeded
  26: "noZone", // zoneNotFound
  28: "noZone", // userDeletedZone
  32: "off", // managedAccountRestricted
  36: "onHold", // accountTemporarilyUnavailable
};

const FAILURES: Partial<Record<Fault, CloudFailure>> = {
  full: "full",
  off: "off",
  onHold: "account_on_hold",
};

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

/** For `catch`: throws a `CloudError` that says how long CloudKit asked to be left alone. */
export function throwCloudError(cause: unknown, failure?: CloudFailure): never {
  if (cause instanceof CloudError) throw cause;
  const { fault, retryAfterMs } = read(cause);
  throw new CloudError(failure ?? FAILURES[fault] ?? "unreachable", { cause, retryAfterMs });
}

function read(error: unknown): { fault: Fault; retryAfterMs: number } {
  const code = String((error as { code?: unknown } | null)?.code);
  const [, codes = "", seconds = 0] = /^CKError (\S+) (\S+)$/.exec(code) ?? [];
  const [fault = "other"] = codes.split(",").flatMap((each) => FAULTS[each] ?? []);
  return { fault, retryAfterMs: 1000 * Number(seconds) };
}
