/** The phone's own biometrics or passcode. */
export interface ScreenLock {
  isSetUp(): Promise<boolean>;
  unlock(reason: string): Promise<boolean>;
}
