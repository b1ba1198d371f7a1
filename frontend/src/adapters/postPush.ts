import type { Push, PushOutcome } from "@/services/PushGateway";

import { callServer } from "./callServer";

/** Never rejects: a push only speeds up a note that sync brings anyway. */
export function postPush(serverUrl: string, push: Push): Promise<PushOutcome> {
  return callServer(serverUrl, "/v1/push", push).then(
    ({ outcome }) => outcome,
    () => "unavailable",
  );
}
