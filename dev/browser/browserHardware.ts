import axios from "axios";

import { cipher } from "@/adapters/cipher";
import { copyText } from "@/adapters/copyText";
import { createDriveCloud } from "@/adapters/drive/driveCloud";
import { createInviteApi } from "@/adapters/inviteApi";
import { createICloud } from "@/adapters/ios/iCloud";
import { pickImages } from "@/adapters/pickImages";
import { postPush } from "@/adapters/postPush";
import { randomness } from "@/adapters/randomness";
import { createSocketRelay } from "@/adapters/socketRelay";
import { createSupportApi } from "@/adapters/supportApi";
import { whenIdle } from "@/adapters/whenIdle";
import type { CloudStore } from "@/services/CloudStore";

import { fileExchange } from "./fileExchange";
import { imageEditor, viewCapture } from "./images";
import { keyValues } from "./keyValues";
import { pickers } from "./pickers";
import { pretendQr } from "./qr";
import { serverUrl } from "./serverUrl";
import { indexedVolume } from "./storage";
import { httpCloudKit } from "../cloud/httpCloudKit";
import { iCloudParts } from "../cloud/iCloudParts";
import { loopbackSettings } from "../drive/loopbackSettings";
import type { Hardware } from "../phone/assembleServices";
import type { PhoneSettings, System } from "../phone/state";

/** The real adapters wherever they run in a browser, and stand-ins for the rest. */
export function browserHardware(system: System): Hardware {
  return {
    services: { serverUrl, cipher, images: imageEditor, pickers, random: randomness, viewCapture },
    keyValues,
    volumes: {
      files: indexedVolume("files"),
      widgets: indexedVolume("widgets"),
      saved: indexedVolume("saved"),
      shared: indexedVolume("shared"),
    },
    fileExchange,
    qr: pretendQr(system),
    pickImages,
    copyText,
    whenIdle,
    sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
    setCloudFull(account, isFull) {
      const url = `${serverUrl}/dev/full-clouds/${account}`;
      axios(url, { method: isFull ? "PUT" : "DELETE" }).catch(console.warn);
    },
    sendPush: (push) => postPush(serverUrl, push),
    connect: () => ({
      cloud: cloudOf(system.get()),
      invites: createInviteApi(serverUrl),
      relay: createSocketRelay(serverUrl),
      support: createSupportApi(serverUrl),
    }),
  };
}

function cloudOf({ platform, cloudAccount }: PhoneSettings): CloudStore {
  return platform === "android"
    ? createDriveCloud(loopbackSettings(serverUrl, cloudAccount))
    : createICloud(httpCloudKit(serverUrl, cloudAccount), iCloudParts(randomness));
}
