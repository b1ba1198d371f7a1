export interface Fault {
  type: string;
  code?: string;
  frames?: string[];
  cause?: Fault;
}

/**
 * What may be logged of an error: its kind and where it arose. Never its message or fields, in
 * which libraries quote query values, request bodies and network addresses.
 */
export function faultOf(error: unknown): Fault {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? "").replace(error.message, "").match(/(?<=^ {4}at ).+/gm);
  return {
    type: error.constructor.name,
    code: "code" in error && typeof error.code === "string" ? error.code : undefined,
    frames: frames?.slice(0, 4),
    cause: error.cause === undefined ? undefined : faultOf(error.cause),
  };
}
