import * as System from "expo-notifications";

import { instantAt } from "@/domain/calendar";
import type { Alert, Notifications, ScheduledAlert } from "@/services/Notifications";

import { clock } from "./clock";

/** Only a note comes by push, and its payload names no route. */
const PUSHED_ROUTE = "/notes";

interface Triggers {
  now: (alert: Alert) => System.NotificationTriggerInput;
  later: (alert: ScheduledAlert) => System.NotificationTriggerInput;
}

export function createNotifications(triggers: Triggers): Notifications {
  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async permission() {
      const { granted, canAskAgain } = await System.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "unasked" : "denied";
    },
    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      return (await System.requestPermissionsAsync({ ios })).granted ? "granted" : "denied";
    },
    // An id replaces its earlier alert, so a run that is cut short loses none that is still wanted.
    async schedule(alerts) {
      const [now, zone] = [clock.now(), clock.timeZone()];
      const ahead = alerts.filter(
        ({ day, minuteOfDay }) => instantAt(day, minuteOfDay, zone) > now,
      );
      const wanted = new Set(ahead.map(({ id }) => id));
      for (const id of await waiting()) {
        if (!wanted.has(id)) await System.cancelScheduledNotificationAsync(id);
      }
      for (const alert of ahead) await request(alert, triggers.later(alert));
    },
    waiting,
    show: (alert) => request(alert, triggers.now(alert)),
    dismiss: System.dismissNotificationAsync,
    dismissAll: System.dismissAllNotificationsAsync,
    onOpened,
  };
}

async function waiting(): Promise<string[]> {
  return (await System.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

async function request(
  { id, title, body, route }: Alert,
  trigger: System.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: true, data: { route } };
  await System.scheduleNotificationAsync({ identifier: id, content, trigger });
}

const onOpened: Notifications["onOpened"] = (listener) => {
  let lastTap: string | undefined;
  const deliver = ({ notification: { date, request } }: System.NotificationResponse): void => {
    System.clearLastNotificationResponse();
    // The tap that launches the app can come both as the last response and as an event.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    const route = request.content.data?.route;
    listener(typeof route === "string" ? route : PUSHED_ROUTE);
  };
  const subscription = System.addNotificationResponseReceivedListener(deliver);
  const launchTap = System.getLastNotificationResponse();
  if (launchTap) deliver(launchTap);
  return () => subscription.remove();
};
