import { type Instant, instantAt } from "@/domain/calendar";
import type { Clock } from "@/services/Clock";
import type { Alert, Notifications, ScheduledAlert } from "@/services/Notifications";

import { remember, type System, type TimedAlert } from "./state";

export function pretendNotifications(system: System, clock: Clock): Notifications {
  return {
    permission: async () => system.get().notifications,
    async requestPermission() {
      const { notifications, notificationPrompt } = system.get();
      if (notifications === "unasked") system.set({ notifications: notificationPrompt });
      return system.get().notifications;
    },
    schedule: async (alerts) => schedule(system, alerts, clock.now()),
    waiting: async () => system.get().scheduled.map(({ id }) => id),
    show: async (alert) => showAlert(system, alert),
    dismiss: async (id) => dismissAlert(system, id),
    dismissAll: async () => system.set({ alerts: [] }),
    onOpened(listener) {
      const deliver = (route: string | null): void => {
        if (route === null) return;
        system.set({ tappedRoute: null });
        listener(route);
      };
      deliver(system.get().tappedRoute);
      return system.watch((state) => state.tappedRoute, deliver);
    },
  };
}

/** The part that works with the app closed: shows each reminder as the clock passes it. */
export function runReminders(system: System, clock: Clock): void {
  const fireDue = (): void => {
    const { scheduled, notifications } = system.get();
    const due = scheduled.filter(({ at }) => at <= clock.now());
    if (due.length === 0) return;
    system.set({ scheduled: scheduled.slice(due.length) });
    if (notifications !== "granted") return;
    for (const reminder of due) {
      showAlert(system, reminder);
      remember(system, "firedReminders", reminder);
    }
  };
  // An iPhone's calendar triggers follow it to a new zone; Android's alarms are fixed instants.
  const followZone = (): void => {
    fireDue();
    const { platform, scheduled } = system.get();
    if (platform === "ios") schedule(system, scheduled, clock.now());
  };
  system.watch((state) => state.timeZone, followZone);
  clock.onTick(fireDue);
  fireDue();
}

export function showAlert(system: System, alert: Alert): void {
  if (system.get().notifications !== "granted") return;
  dismissAlert(system, alert.id);
  system.set({ alerts: [...system.get().alerts, alert] });
}

export function dismissAlert(system: System, id: string): void {
  system.set({ alerts: system.get().alerts.filter((alert) => alert.id !== id) });
}

function schedule(system: System, alerts: readonly ScheduledAlert[], now: Instant): void {
  const timed = (alert: ScheduledAlert): TimedAlert => ({
    ...alert,
    at: instantAt(alert.day, alert.minuteOfDay, system.get().timeZone),
  });
  const ahead = alerts.map(timed).filter(({ at }) => at > now);
  system.set({ scheduled: ahead.sort((a, b) => a.at - b.at) });
}
