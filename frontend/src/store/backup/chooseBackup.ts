import { BadBackup } from "@/domain/backup/BadBackup";
import { JsonReader } from "@/domain/backup/JsonReader";
import { LIMITS } from "@/domain/backup/limits";
import { attachmentsOf, type Manifest, MANIFEST_NAME } from "@/domain/backup/manifest";
import { readManifest } from "@/domain/backup/readManifest";
import type { Bytes } from "@/domain/bytes";
import type { Instant } from "@/domain/calendar";
import type { IncomingFile } from "@/services/Documents";

import { eachWithProgress, type OnProgress, progressBetween, withPauses } from "../progress";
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
  return async (_, __, { documents, clock }) => {
    const file = await documents.pick();
    try {
      return file && (await openBackup(file, clock.now(), onProgress));
    } catch (error) {
      await file?.close();
      throw error;
    }
  };
}

async function openBackup(
  file: IncomingFile,
  now: Instant,
  onProgress?: OnProgress,
): Promise<Backup> {
  const zip = await ZipReader.open(file);
  const folder = manifestFolder(zip.names);
  const json = await readJson(zip, folder + MANIFEST_NAME, progressBetween(0, 0.3, onProgress));
  const manifest = await readManifest(json, now, withPauses(progressBetween(0.3, 0.5, onProgress)));
  const missing = new Set(manifest.missingFiles);
  const read: Backup["read"] = async (name) =>
    missing.has(name) ? null : zip.read(folder + name, LIMITS.fileBytes);

  const onFile = progressBetween(0.5, 1, onProgress);
  await eachWithProgress(attachmentsOf(manifest), onFile, async ({ name, isValid }) => {
    const bytes = await read(name);
    if (bytes && !isValid(bytes)) throw new BadBackup("bad_file");
  });
  return { manifest, read, close: () => file.close() };
}

async function readJson(zip: ZipReader, name: string, onProgress: OnProgress): Promise<unknown> {
  const json = new JsonReader();
  await zip.stream(name, LIMITS.manifestBytes, (piece) => json.push(piece), onProgress);
  return json.parse();
}

/** Zipping an unzipped backup again puts it inside a folder. */
function manifestFolder(names: readonly string[]): string {
  const [name, ...others] = names.filter((each) => `/${each}`.endsWith(`/${MANIFEST_NAME}`));
  if (name === undefined) {
    throw new BadBackup(names.some((each) => /\.zip$/i.test(each)) ? "nested" : "foreign");
  }
  if (others.length > 0) throw new BadBackup("several");
  return name.slice(0, -MANIFEST_NAME.length);
}
