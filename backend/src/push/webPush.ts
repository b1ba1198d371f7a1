import { createECDH } from "node:crypto";

import type { Logger } from "pino";
import { generateRequestDetails } from "web-push";

import { carriedNote, type Push } from "@sincewe/protocol/push";
import { isListedEndpoint, readSubscription, type Subscription } from "@sincewe/protocol/webPush";

import { type Config, ConfigError } from "../config";
import { faultOf } from "../fault";
import type { PushSender } from "./PushSender";

const TIME_LIMIT_MS = 5000;
/** What a push service answers for a subscription that has ended. */
const DEAD_ENDPOINT_STATUSES = [404, 410];

function publicKeyOf(privateKey: string): string {
  try {
    const pair = createECDH("prime256v1");
    pair.setPrivateKey(privateKey, "base64url");
    return pair.getPublicKey("base64url");
  } catch (cause) {
    throw new ConfigError("VAPID_PRIVATE_KEY must be a P-256 key.", { cause });
  }
}

/** Reaches Android phones. With no key in the config, every push is `unavailable`. */
export function createWebPushSender(config: Config, logger: Logger): PushSender {
  const { VAPID_PRIVATE_KEY: privateKey, VAPID_SUBJECT: subject } = config;
  if (!privateKey || !subject) {
    logger.warn("Pushes to Android are off: VAPID_PRIVATE_KEY is not set");
    return { send: async () => "unavailable" };
  }
  const vapidDetails = { subject, privateKey, publicKey: publicKeyOf(privateKey) };
  const hosts = config.WEB_PUSH_HOSTS.split(",").map((host) => host.trim());

  // The package's own `sendNotification` reads an answer of any length, for any time.
  async function post(subscription: Subscription, push: Push): Promise<Response> {
    const note = carriedNote(push);
    // Never empty: Play services' distributor drops a push that has no payload.
    const { headers, body } = generateRequestDetails(subscription, JSON.stringify(note ?? {}), {
      vapidDetails,
      urgency: push.alert ? "high" : "normal",
      // One waiting wake-up is enough. A note has no topic, or a later push could replace it.
      topic: note || push.alert ? undefined : "wake",
    });
    const response = await fetch(subscription.endpoint, {
      method: "POST",
      headers,
      body: new Uint8Array(body),
      redirect: "manual",
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    await response.body?.cancel();
    return response;
  }

  return {
    webPushSettings: { publicKey: vapidDetails.publicKey, hosts },
    async send(push) {
      const subscription = readSubscription(push.token);
      if (!subscription || !isListedEndpoint(subscription.endpoint, hosts)) {
        logger.warn("A push was refused: its host is not in WEB_PUSH_HOSTS");
        return "dead_token";
      }
      try {
        const { ok, status } = await post(subscription, push);
        if (ok) return "sent";
        logger.warn({ status }, "A Web Push failed");
        return DEAD_ENDPOINT_STATUSES.includes(status) ? "dead_token" : "unavailable";
      } catch (error) {
        const fault = faultOf(error);
        logger.warn({ fault }, "A Web Push failed");
        return fault.code === "ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY" ? "dead_token" : "unavailable";
      }
    },
  };
}
