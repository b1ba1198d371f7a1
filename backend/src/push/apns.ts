import apn from "@parse/node-apn";
import type { Logger } from "pino";

import { carriedNote, FIXED_ALERT_WORDS, type Push } from "@sincewe/protocol/push";

import { type Config, ConfigError } from "../config";
import { faultOf } from "../fault";
import type { PushSender } from "./PushSender";

const ALERT = {
  // The phone looks the key up in its own language. An app with no translations shows the key.
  alert: { title: FIXED_ALERT_WORDS.title, "loc-key": FIXED_ALERT_WORDS.body },
  sound: "default",
  "thread-id": "notes",
  "mutable-content": 1,
};
const SILENT = { "content-available": 1 };

const DEAD_TOKEN_REASONS = ["Unregistered", "ExpiredToken", "BadDeviceToken"];

type Endpoint = Pick<apn.ProviderOptions, "address" | "port" | "ca">;

function notificationOf(push: Push, topic: string): apn.Notification {
  const { alert, note } = push;
  return new apn.Notification({
    topic,
    pushType: alert ? "alert" : "background",
    priority: alert ? 10 : 5,
    // A note that is pushed twice shows once.
    collapseId: alert ? note?.noteId : undefined,
    rawPayload: {
      aps: alert ? ALERT : SILENT,
      // expo-notifications hands the app what is under `body`.
      body: carriedNote(push) ?? {},
    },
  });
}

function openProvider(options: apn.ProviderOptions): apn.Provider {
  try {
    return new apn.Provider(options);
  } catch (cause) {
    throw new ConfigError("APNS_KEY_FILE must be a readable .p8 key from Apple.", { cause });
  }
}

/** Talks straight to Apple. With no key in the config, every push is `unavailable`. */
export function createApnsSender(config: Config, logger: Logger, endpoint?: Endpoint): PushSender {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId } = config;
  if (!key || !keyId || !teamId) {
    logger.warn("Pushes to iPhone are off: APNS_KEY_FILE is not set");
    return { send: async () => "unavailable" };
  }
  const production = config.APNS_ENVIRONMENT === "production";
  const provider = openProvider({ token: { key, keyId, teamId }, production, ...endpoint });

  return {
    async send(push) {
      const { failed } = await provider.send(notificationOf(push, config.APP_ID), push.token);
      if (!failed[0]) return "sent";
      const { status, response, error } = failed[0];
      const reason = response?.reason;
      logger.warn({ status, reason, fault: error && faultOf(error) }, "A push failed");
      return reason && DEAD_TOKEN_REASONS.includes(reason) ? "dead_token" : "unavailable";
    },
    close: () => provider.shutdown(),
  };
}
