/** The phone's own biometrics or passcode. */
export interface ScreenLock {
  isSetUp(): Promise<boolean>;
  unlock(reason: string): Promise<boolean>;
  /** The system pictures the app for its switcher sooner than a view can cover it. */
  hideFromAppSwitcher(hidden: boolean): Promise<void>;
}
