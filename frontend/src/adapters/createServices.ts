import { Paths } from "expo-file-system";

import type { Services } from "@/services/Services";

import { asyncStorage } from "./asyncStorage";
import { camera } from "./camera";
import { cipher } from "./cipher";
import { clock } from "./clock";
import { device } from "./device";
import { documents, gatherCapture } from "./documents";
import { createFileStore } from "./fileStore";
import { haptics } from "./haptics";
import { createInviteApi } from "./inviteApi";
import { log } from "./log";
import { createNetwork } from "./network";
import { photoLibrary } from "./photoLibrary";
import type { PlatformParts } from "./PlatformParts";
import { randomness } from "./randomness";
import { rating } from "./rating";
import { secureStore } from "./secureStore";
import { shareSheet } from "./shareSheet";
import { createSocketRelay } from "./socketRelay";
import { createSupportApi } from "./supportApi";
import { viewCapture } from "./viewCapture";

export function createServices(serverUrl: string, platform: PlatformParts): Services {
  return {
    ...platform.services,
    serverUrl,
    camera,
    cipher,
    clock,
    device,
    documents,
    files: createFileStore(Paths.document),
    haptics,
    invites: createInviteApi(serverUrl),
    keyValues: asyncStorage,
    log,
    network: createNetwork(),
    photoLibrary,
    random: randomness,
    rating,
    relay: createSocketRelay(serverUrl),
    secrets: secureStore,
    shareSheet,
    support: createSupportApi(serverUrl),
    viewCapture: {
      capture: (view, pixels) => viewCapture.capture(view, pixels).then(gatherCapture),
    },
  };
}
