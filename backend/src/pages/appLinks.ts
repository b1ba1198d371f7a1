import { Router } from "express";

import { PAGES } from "@sincewe/protocol/http";

import type { Config } from "../config";

/** The files that let a phone open an invite link straight in the app, once they are configured. */
export function appLinkRoutes({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config): Router {
  const router = Router();

  if (APPLE_TEAM_ID) {
    const details = [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ "/": PAGES.join }] }];
    router.get("/.well-known/apple-app-site-association", (_request, response) => {
      response.json({ applinks: { details } });
    });
  }

  if (ANDROID_CERT_SHA256) {
    const target = {
      namespace: "android_app",
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().split(/\s*,\s*/),
    };
    router.get("/.well-known/assetlinks.json", (_request, response) => {
      response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
    });
  }

  return router;
}
