import { raw, Router } from "express";

import type { FakeCloudKit } from "./FakeCloudKit";
import { CLOUD_KIT_PATH, REFUSED } from "./httpCloudKit";
import type { Method } from "../phone/intercept";

/** Serves a `FakeCloudKit` to `httpCloudKit`, so that separate phones meet in it. */
export function cloudKitRoutes(apple: FakeCloudKit): Router {
  const body = raw({ type: () => true, limit: "50mb" });
  return Router().post(`${CLOUD_KIT_PATH}/:method`, body, async (request, response) => {
    const { account = "", args = "" } = request.query as Record<string, string>;
    const call = Reflect.get(
      apple.moduleFor(() => account),
      request.params.method,
    ) as Method;
    try {
      const answer = await call(...(JSON.parse(args) as unknown[]), request.body);
      if (answer instanceof Uint8Array) response.end(answer);
      else response.json(answer ?? null);
    } catch (error) {
      response.status(REFUSED).json({ code: (error as { code?: string }).code });
    }
  });
}
