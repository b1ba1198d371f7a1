import type { Logger } from "pino";

import { readSubscription } from "@sincewe/protocol/webPush";

import type { Config } from "../config";
import { createApnsSender } from "./apns";
import type { PushSender } from "./PushSender";
import { createWebPushSender } from "./webPush";

/** Sends each push to the service that its token belongs to. */
export function createPushSender(config: Config, logger: Logger): PushSender {
  const apple = createApnsSender(config, logger);
  const webPush = createWebPushSender(config, logger);
  return {
    webPushSettings: webPush.webPushSettings,
    send: (push) => (readSubscription(push.token) ? webPush : apple).send(push),
    close: async () => apple.close?.(),
  };
}
