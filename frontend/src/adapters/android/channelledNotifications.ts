import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
} from "expo-notifications";

import { instantAt } from "@/domain/calendar";
import { msg, translator } from "@/locales";
import type { Notifications } from "@/services/Notifications";

import { clock } from "../clock";
import { device } from "../device";
import { createNotifications } from "../notifications";

/** By id. The phone's settings list them, and let the user silence each. */
const CHANNELS = {
  notes: { name: msg("Notes from your partner"), importance: AndroidImportance.HIGH },
  reminders: { name: msg("Milestones and dates"), importance: AndroidImportance.DEFAULT },
};

const channelFor = (route: string): keyof typeof CHANNELS =>
  route === "/notes" ? "notes" : "reminders";

export function createChannelledNotifications(): Notifications {
  const system = createNotifications({
    now: ({ route }) => ({ channelId: channelFor(route) }),
    // Android takes only an instant, so each catch-up schedules again for the zone it finds.
    later: ({ day, minuteOfDay, route }) => ({
      type: SchedulableTriggerInputTypes.DATE,
      date: instantAt(day, minuteOfDay, clock.timeZone()),
      channelId: channelFor(route),
    }),
  });
  return {
    ...system,
    requestPermission: () => openChannels().then(() => system.requestPermission()),
    schedule: (alerts) => openChannels().then(() => system.schedule(alerts)),
    show: (alert) => openChannels().then(() => system.show(alert)),
  };
}

/** Opening a channel again names it in today's language, and keeps what the user chose for it. */
async function openChannels(): Promise<void> {
  const t = translator(device.locale());
  for (const [id, { name, importance }] of Object.entries(CHANNELS)) {
    await setNotificationChannelAsync(id, { name: t(name), importance });
  }
}
