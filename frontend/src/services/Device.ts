export type PhonePlatform = "ios" | "android";

export interface Device {
  platform: PhonePlatform;
  appVersion: string;
  /** A BCP 47 tag, for dates and numbers. */
  locale(): string;
  /** Opens SinceWe's page in the phone's settings. */
  openSettings(): Promise<void>;
  openLink(url: string): Promise<void>;
}
