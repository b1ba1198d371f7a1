/** Between them: a hidden folder of SinceWe's own, and the files that SinceWe made. Nothing else. */
export const DRIVE_SCOPES = [
  "https://www.googleapis.com/auth/drive.appdata",
  "https://www.googleapis.com/auth/drive.file",
];

/** The phone's Google account. */
export interface DriveAuthorization {
  /** Shows nothing. Null until the user has granted every scope. */
  token(scopes: string[]): Promise<string | null>;
  /** Shows Google's consent screen, and resolves when it closes, whatever the answer. */
  ask(scopes: string[]): Promise<void>;
  /**
   * Shows the phone's Google accounts, and the consent screen if the chosen one needs it. True once
   * tokens come from that account. False, with nothing changed, if the user backs out of either.
   */
  chooseAccount(scopes: string[]): Promise<boolean>;
  /** The phone hands out the same token until it is told that Drive refused it. */
  discard(token: string): Promise<void>;
}
