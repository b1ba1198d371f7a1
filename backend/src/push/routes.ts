import { hash } from "node:crypto";

import type { Router } from "express";
import { object } from "yup";

import { WRONG_TYPE } from "@sincewe/protocol/fields";
import { pushSchema } from "@sincewe/protocol/push";
import { readSubscription } from "@sincewe/protocol/webPush";

import type { PushSender } from "./PushSender";
import { call } from "../http/call";
import type { Limits } from "../limits/limits";

/** An endpoint can be spelt in many ways, but an Android phone opens pushes under one secret only. */
function phoneOf(token: string): string {
  const secret = readSubscription(token)?.keys.auth;
  return hash("sha256", secret ? Buffer.from(secret, "base64url") : token.toLowerCase());
}

export function pushRoutes(sender: PushSender, limits: Limits): Router[] {
  return [
    call("/v1/push", {
      schema: pushSchema,
      limit: limits.pushes,
      async answer(push, caller) {
        // Counted for each sender, so that a former partner can't use up the new one's pushes.
        const network = `${caller.network} ${phoneOf(push.token)}`;
        limits.pushesToOnePhone.take({ ...caller, network });
        return { outcome: await sender.send(push) };
      },
    }),
    call("/v1/push/settings", {
      schema: object().typeError(WRONG_TYPE),
      answer: async () => sender.webPushSettings ?? { publicKey: null, hosts: [] },
    }),
  ];
}
