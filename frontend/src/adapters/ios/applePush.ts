import * as System from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { readPushedNote } from "@sincewe/protocol/push";

import { NoteListeners } from "../NoteListeners";
import type { PushAdapter } from "../PlatformParts";
import { postPush } from "../postPush";

/** The system keeps this name between releases. */
const PUSH_TASK = "catch-up-on-push";

export function createApplePush(serverUrl: string): PushAdapter {
  const listeners = new NoteListeners();
  return {
    // Apple's own token. Asking for an Expo token would contact Expo.
    register: async () => String((await System.getDevicePushTokenAsync()).data),
    unregister: () => System.unregisterForNotificationsAsync(),
    notifyPartner: (push) => postPush(serverUrl, push),
    onNote: listeners.add,
    status: async () => ((await System.getPermissionsAsync()).granted ? "on" : "off"),
    async registerTask(app) {
      defineTask<System.NotificationTaskPayload>(PUSH_TASK, async ({ data: push }) => {
        // iCloud's pushes come here too, with no note.
        const note = "data" in push ? readPushedNote(push.data.body) : null;
        await app.start();
        if (note) await listeners.deliver(note);
        await app.catchUp();
        return System.BackgroundNotificationTaskResult.NewData;
      });
      await System.registerTaskAsync(PUSH_TASK);
    },
  };
}
