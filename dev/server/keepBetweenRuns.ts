import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { deserialize, serialize } from "node:v8";

import type { DevServer } from "./devServer";

const FOLDER = new URL("../.expo/", import.meta.url);
const FILE = new URL("world.bin", FOLDER);

/**
 * Dev phones outlive `npm run dev`, so its cloud and clock do too. A phone that found its shared
 * space gone would pause sharing.
 */
export function keepBetweenRuns({ cloud, drive, clock }: DevServer): void {
  if (existsSync(FILE)) {
    const kept = deserialize(readFileSync(FILE)) as {
      folders: typeof cloud.folders;
      files?: typeof drive.files;
      skew: number;
    };
    kept.folders.forEach((folder, address) => cloud.folders.set(address, folder));
    kept.files?.forEach((file, id) => drive.files.set(id, file));
    clock.skew = kept.skew;
  }
  process.on("exit", () => {
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(
      FILE,
      serialize({ folders: cloud.folders, files: drive.files, skew: clock.skew }),
    );
  });
}
