export interface Rating {
  /** Asks the system for its rating prompt, which it may choose not to show. */
  request(): Promise<void>;
}
