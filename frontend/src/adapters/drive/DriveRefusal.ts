import { type Bytes, jsonFromBytes } from "@/domain/bytes";
import { CloudError, type CloudFailure } from "@/services/CloudStore";

/** Google answers a burst of downloads by API key with a 403 page, for some minutes. */
const BURST_PAUSE_SECONDS = 120;

/** An answer other than success. It never means `gone`: only a look at the folder can tell that. */
export class DriveRefusal extends CloudError {
  readonly status: number;
  /** Null when the answer isn't Drive's own, such as a proxy's page. */
  readonly reason: string | null;

  constructor(status: number, body: Bytes, retryAfterSeconds: number) {
    const reason = reasonIn(body);
    const isBurst = status === 403 && reason === null;
    const retryAfterMs = 1000 * (retryAfterSeconds || (isBurst ? BURST_PAUSE_SECONDS : 0));
    super(failureOf(status, reason), {
      cause: `Drive answered ${status} (${reason})`,
      retryAfterMs,
    });
    this.status = status;
    this.reason = reason;
  }
}

/** For `catch`: gives null if Drive itself said that there is no such file. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof DriveRefusal && error.reason === "notFound") return null;
  throw error;
}

function failureOf(status: number, reason: string | null): CloudFailure {
  if (status === 401 || reason === "insufficientPermissions") return "off";
  return reason === "storageQuotaExceeded" ? "full" : "unreachable";
}

function reasonIn(body: Bytes): string | null {
  try {
    const { error } = jsonFromBytes(body) as { error: { errors: [{ reason: string }] } };
    return error.errors[0].reason;
  } catch {
    return null;
  }
}
