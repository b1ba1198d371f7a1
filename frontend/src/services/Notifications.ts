import type { Day } from "@/domain/calendar";

import type { Unsubscribe } from "./Unsubscribe";

export type NotificationPermission = "unasked" | "granted" | "denied";

export interface Alert {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

/** An alert for a minute of a day on the phone's own clock. */
export interface ScheduledAlert extends Alert {
  day: Day;
  minuteOfDay: number;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes the phone's schedule equal this list, in the zone that the phone is in now. */
  schedule(alerts: readonly ScheduledAlert[]): Promise<void>;
  /** The ids of the scheduled alerts that have not been shown yet. */
  waiting(): Promise<string[]>;
  show(alert: Alert): Promise<void>;
  /** Takes back an alert that is showing. */
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  onOpened(listener: (route: string) => void): Unsubscribe;
}
