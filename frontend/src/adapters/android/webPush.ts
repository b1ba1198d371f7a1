import { Mutex } from "async-mutex";

import { APP_ID } from "@/constants/appIds";
import type { Lifecycle } from "@/services/Lifecycle";
import { readPushedNote } from "@sincewe/protocol/push";
import { isListedEndpoint, subscriptionToken } from "@sincewe/protocol/webPush";

import { unifiedPush } from "../../../modules/unified-push";
import { callServer } from "../callServer";
import { log } from "../log";
import { NoteListeners } from "../NoteListeners";
import type { PushAdapter } from "../PlatformParts";
import { postPush } from "../postPush";
import { registerHeadlessTask } from "./headlessTask";

/** As `PushEventService.kt` starts it. */
const PUSH_TASK = "receive-push";

export function createWebPush(serverUrl: string, lifecycle: Lifecycle): PushAdapter {
  const listeners = new NoteListeners();
  const registration = new Mutex();
  return {
    register: () => registration.runExclusive(() => subscribe(serverUrl)),
    unregister: () => registration.runExclusive(() => unifiedPush.unregister()),
    notifyPartner: (push) => postPush(serverUrl, push),
    onNote: listeners.add,
    status: async () => "unsupported",
    registerTask: async (app) =>
      // The push's own job starts at once, but only a job that asks for a network has one in Doze.
      registerHeadlessTask(PUSH_TASK, (payload) =>
        lifecycle.finishInBackground(async () => {
          await app.start();
          await listeners.deliver(readPushedNote(JSON.parse(payload)));
        }),
      ),
  };
}

/**
 * Takes the first distributor whose push service the server posts to: the current one, then any
 * that the user has installed, and then Play services.
 */
async function subscribe(serverUrl: string): Promise<string | null> {
  const { publicKey, hosts } = await callServer(serverUrl, "/v1/push/settings", {});
  if (!publicKey) return null;
  const { installed, current } = await unifiedPush.distributors();
  const rank = (name: string): number => (name === current ? 0 : name === APP_ID ? 2 : 1);

  for (const distributor of installed.sort((a, b) => rank(a) - rank(b))) {
    try {
      const subscription = await unifiedPush.register(distributor, publicKey);
      if (subscription && isListedEndpoint(subscription.endpoint, hosts))
        return subscriptionToken(subscription);
    } catch (error) {
      // Its token may well still work, and trying another distributor would end it.
      if (distributor === current) throw error;
      log.error("A push distributor didn't answer", error);
    }
    await unifiedPush.unregister();
  }
  return null;
}
