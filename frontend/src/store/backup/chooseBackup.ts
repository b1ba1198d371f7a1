import { BadBackup } from "@/domain/backup/BadBackup";
import { LIMITS } from "@/domain/backup/limits";
import {
  attachmentsOf,
  type Manifest,
  MANIFEST_NAME,
  readManifest,
} from "@/domain/backup/manifest";
import type { Bytes } from "@/domain/bytes";
import type { IncomingFile } from "@/services/Documents";

import { openPicker } from "../lock/thunks";
import { eachWithProgress, type OnProgress } from "../progress";
import type { Thunk } from "../types";
import { ZipReader } from "./ZipReader";

/** A backup whose every record and file has been checked. */
export interface Backup {
  manifest: Manifest;
  /** Null for a file that the exporting phone didn't have. */
  read(name: string): Promise<Bytes | null>;
  close(): Promise<void>;
}

/** Null if the user cancels. It changes nothing on the phone. */
export function chooseBackup(onProgress?: OnProgress): Thunk<Promise<Backup | null>> {
  return async (dispatch, _, { documents }) => {
    const file = await dispatch(openPicker(() => documents.pick()));
    try {
      return file && (await openBackup(file, onProgress));
    } catch (error) {
      await file?.close();
      throw error;
    }
  };
}

async function openBackup(file: IncomingFile, onProgress?: OnProgress): Promise<Backup> {
  const zip = await ZipReader.open(file);
  const folder = manifestFolder(zip.names);
  const manifest = readManifest(await zip.read(folder + MANIFEST_NAME, LIMITS.manifestBytes));
  const missing = new Set(manifest.missingFiles);
  const read: Backup["read"] = async (name) =>
    missing.has(name) ? null : zip.read(folder + name, LIMITS.fileBytes);

  await eachWithProgress(attachmentsOf(manifest), onProgress, async ({ name, isValid }) => {
    const bytes = await read(name);
    if (bytes && !isValid(bytes)) throw new BadBackup("bad_file");
  });
  return { manifest, read, close: () => file.close() };
}

/** Zipping an unzipped backup again puts it inside a folder. */
function manifestFolder(names: readonly string[]): string {
  const [name, ...others] = names.filter((each) => `/${each}`.endsWith(`/${MANIFEST_NAME}`));
  if (name === undefined) throw new BadBackup("foreign");
  if (others.length > 0) throw new BadBackup("several");
  return name.slice(0, -MANIFEST_NAME.length);
}
