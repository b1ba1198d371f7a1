import { type Bytes, jsonFromBytes } from "@/domain/bytes";
import { CloudError, type CloudFailure } from "@/services/CloudStore";

const RATE_LIMITS = ["rateLimitExceeded", "userRateLimitExceeded", "sharingRateLimitExceeded"];

/** An answer other than success. It never means `gone`: only a look at the folder can tell that. */
export class DriveRefusal extends CloudError {
  readonly status: number;
  /** Null when the answer isn't Drive's own, such as a proxy's page. */
  readonly reason: string | null;

  constructor(status: number, body: Bytes) {
    const reason = reasonIn(body);
    super(failureOf(status, reason), { cause: `Drive answered ${status} (${reason})` });
    this.status = status;
    this.reason = reason;
  }

  get isPassing(): boolean {
    return this.status === 429 || this.status >= 500 || RATE_LIMITS.includes(this.reason ?? "");
  }
}

/** For `catch`: gives null if Drive itself said that there is no such file. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof DriveRefusal && error.reason === "notFound") return null;
  throw error;
}

/** For `catch`: gives null if the id is taken, since an earlier try got through after all. */
export function nullIfMade(error: unknown): null {
  if (error instanceof DriveRefusal && error.status === 409) return null;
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
