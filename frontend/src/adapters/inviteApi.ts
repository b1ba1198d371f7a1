import type { InviteApi } from "@/services/InviteApi";

import { callServer } from "./callServer";

/** Fields are sent by name, so a claim that is kept beside a code or a key never takes them along. */
export function createInviteApi(serverUrl: string): InviteApi {
  return {
    create: ({ id, secret }, { preview, rest }) =>
      callServer(serverUrl, "/v1/invites/create", { id, secret, preview, rest }),
    lookUp: (id) => callServer(serverUrl, "/v1/invites/look-up", { id }),
    accept: ({ id, secret }, reply) =>
      callServer(serverUrl, "/v1/invites/accept", { id, secret, reply }),
    progress: ({ id, secret }) => callServer(serverUrl, "/v1/invites/progress", { id, secret }),
    confirmSaved: ({ id, secret }) =>
      callServer(serverUrl, "/v1/invites/confirm-saved", { id, secret }),
    cancel: ({ id, secret }) => callServer(serverUrl, "/v1/invites/cancel", { id, secret }),
  };
}
