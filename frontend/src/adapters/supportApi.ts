import type { SupportApi } from "@/services/SupportApi";

import { callServer } from "./callServer";

export function createSupportApi(serverUrl: string): SupportApi {
  return { send: (message) => callServer(serverUrl, "/v1/support", message) };
}
