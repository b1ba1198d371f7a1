export type PhonePlatform = "ios" | "android";

export interface Device {
  platform: PhonePlatform;
  appVersion: string;
  /** The BCP 47 tag of the app's words, dates and numbers: see `chooseLocale`. */
  locale(): string;
  /** Opens SinceWe's page in the phone's settings. */
  openSettings(): Promise<void>;
  openLink(url: string): Promise<void>;
}
