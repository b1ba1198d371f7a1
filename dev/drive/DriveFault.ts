/** One of the errors that Drive's reference lists. */
export class DriveFault extends Error {
  constructor(
    readonly code: number,
    readonly reason: string,
  ) {
    super(reason);
  }

  toJSON(): unknown {
    const { code, reason, message } = this;
    return { error: { code, message, errors: [{ domain: "global", reason, message }] } };
  }
}
