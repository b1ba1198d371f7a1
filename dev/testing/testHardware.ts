import type { Bytes } from "@/domain/bytes";

import { nodeCipher, seededRandomness } from "./crypto";
import { sharpImageEditor } from "./images";
import { memoryKeyValues, memoryVolume } from "./memoryStorage";
import type { Hardware } from "../phone/assembleServices";

export interface TestHardware extends Hardware {
  /** The raw storage, to look into or to damage. */
  values: Map<string, string>;
  files: Map<string, Bytes>;
  widgetFiles: Map<string, Bytes>;
  filesToPick: File[];
  sharedFiles: File[];
}

type Links = Pick<Hardware, "connect" | "sendPush" | "setCloudFull" | "sleep"> & {
  serverUrl: string;
};

const needsScreen = (): never => {
  throw new Error("A test phone has no screen: use a browser test");
};

export function testHardware(seed: string, { serverUrl, ...links }: Links): TestHardware {
  const values = new Map<string, string>();
  const files = new Map<string, Bytes>();
  const widgetFiles = new Map<string, Bytes>();
  const hardware: TestHardware = {
    ...links,
    values,
    files,
    widgetFiles,
    filesToPick: [],
    sharedFiles: [],
    services: {
      serverUrl,
      cipher: nodeCipher,
      images: sharpImageEditor,
      random: seededRandomness(seed),
      pickers: { DayPicker: needsScreen, TimePicker: needsScreen },
      viewCapture: { capture: needsScreen },
    },
    keyValues: memoryKeyValues(values),
    volumes: {
      files: memoryVolume(files),
      widgets: memoryVolume(widgetFiles),
      saved: memoryVolume(),
      shared: memoryVolume(),
    },
    fileExchange: {
      choose: async () => hardware.filesToPick.shift() ?? null,
      receive: async (file) => void hardware.sharedFiles.push(file),
    },
    qr: { Viewfinder: needsScreen, readImage: needsScreen },
    pickImages: needsScreen,
    whenIdle: async () => undefined,
    copyText: needsScreen,
  };
  return hardware;
}
