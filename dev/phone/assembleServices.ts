import type { NoteListeners } from "@/adapters/NoteListeners";
import { withSystemScreens } from "@/adapters/systemScreens";
import type { PickedImage } from "@/services/PhotoLibrary";
import type { PushGateway } from "@/services/PushGateway";
import type { QrReader } from "@/services/QrReader";
import type { Services } from "@/services/Services";

import type { Disk } from "./Disk";
import { type FileExchange, pretendDocuments } from "./documents";
import { bytesAt, filesOn, type Volume } from "./files";
import { pretendNotifications } from "./notifications";
import { apiOver, cloudOver, relayOver } from "./offline";
import { pretendPush } from "./push";
import { type Album, remember, type System } from "./state";
import { pretendKeychain, pretendLog, systemServices } from "./systemServices";

/** What differs between a phone in a browser and one in Node. */
export interface Hardware {
  services: Pick<
    Services,
    "serverUrl" | "cipher" | "images" | "pickers" | "random" | "viewCapture"
  >;
  keyValues: Services["keyValues"];
  volumes: Record<"files" | "widgets" | Album, Volume>;
  fileExchange: FileExchange;
  qr: Omit<QrReader, "requestCamera" | "hasAccess">;
  pickImages: (limit: number) => Promise<PickedImage[]>;
  copyText: (text: string) => Promise<void>;
  whenIdle: () => Promise<void>;
  sleep: (ms: number) => Promise<void>;
  setCloudFull: (account: string, isFull: boolean) => void;
  sendPush: PushGateway["notifyPartner"];
  /** Called at each launch. */
  connect: () => Pick<Services, "cloud" | "invites" | "relay" | "support">;
}

/** What outlasts one run of the app. */
interface PhoneParts extends Pick<Services, "clock" | "billing"> {
  system: System;
  disk: Disk;
  noteListeners: NoteListeners;
}

export function assembleServices(
  hardware: Hardware,
  { system, disk, clock, billing, noteListeners }: PhoneParts,
): Services {
  const { volumes } = hardware;
  const basics = systemServices(system, clock, hardware.whenIdle);
  const { network } = basics;
  const remote = hardware.connect();
  const cameraDenied = (): boolean => system.get().cameraAccess === "denied";
  const photosDenied = (): boolean => system.get().photoAccess === "denied";

  async function keep(album: Album, uri: string): Promise<void> {
    const bytes = await bytesAt(uri);
    const count = (await volumes[album].names()).length;
    await volumes[album].set(String(count).padStart(6, "0"), bytes);
    remember(system, "keptImages", album);
  }

  return withSystemScreens({
    ...hardware.services,
    ...basics,
    billing,
    clock,
    cloud: cloudOver(system, remote.cloud, hardware),
    documents: pretendDocuments(hardware.fileExchange),
    files: disk.guard(filesOn(volumes.files)),
    invites: apiOver(network, remote.invites),
    keyValues: disk.guard(hardware.keyValues),
    log: pretendLog(system),
    notifications: pretendNotifications(system, clock),
    camera: {
      takePhoto: async () =>
        cameraDenied() ? "denied" : ((await hardware.pickImages(1))[0] ?? null),
      hasAccess: async () => !cameraDenied(),
    },
    photoLibrary: {
      pick: async (limit) => (photosDenied() ? "denied" : hardware.pickImages(limit)),
      save: async (uri) => (photosDenied() ? "denied" : keep("saved", uri).then(() => "saved")),
      hasAccess: async () => !photosDenied(),
    },
    push: pretendPush(system, hardware.sendPush, noteListeners.add),
    qr: {
      ...hardware.qr,
      requestCamera: async () => system.get().cameraAccess,
      hasAccess: async () => system.get().cameraAccess === "granted",
    },
    relay: relayOver(network, remote.relay, () => system.get().dropAcks),
    secrets: disk.guard(pretendKeychain(system)),
    shareSheet: {
      shareText: async (text) => remember(system, "sharedTexts", text),
      shareImage: (uri) => keep("shared", uri),
      copyText: hardware.copyText,
    },
    support: apiOver(network, remote.support),
    widgets: {
      files: disk.guard(filesOn(volumes.widgets)),
      reload: async () => remember(system, "widgetReloads", clock.now()),
    },
  });
}
