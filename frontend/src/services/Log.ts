/** The phone's own log. Nothing written here leaves the phone. */
export interface Log {
  error(what: string, cause: unknown): void;
}
