import { DamagedData, type Format, unwrap, wrap } from "@/domain/envelope";
import { Problem } from "@/domain/Problem";
import { msg } from "@/locales";
import type { FileStore } from "@/services/FileStore";
import type { Services } from "@/services/Services";

import { memoize } from "../memoize";
import { timeSlice } from "../timeSlice";
import type { Extra } from "../types";

/** Format 1 gave the folder this name, and renaming it would mean moving every photo. */
const FOLDER = "shelves";

export interface Found<Value> {
  values: [key: string, value: Value][];
  damagedKeys: string[];
}

/**
 * The values and files of one copy of a counter, or of its sync with one space. A new copy is filled
 * in storage of its own and takes over in one write, so a killed app finds the old or the new whole.
 */
export class CounterStorage {
  readonly files: FileStore;
  /** A job that was under way when the counter was deleted must not put anything back. */
  isRemoved = false;
  private readonly home: string;

  constructor(
    private readonly services: Pick<Services, "keyValues" | "files" | "log">,
    readonly id: string,
  ) {
    const [{ files }, home] = [services, `${FOLDER}/${id}/`];
    this.home = home;
    this.files = {
      read: (name) => files.read(home + name),
      write: (name, bytes) => this.saving(() => files.write(home + name, bytes)),
      remove: (name) => files.remove(home + name),
      list: (folder) => files.list(home + folder),
      uri: (name) => files.uri(home + name),
    };
  }

  async keys(prefix: string): Promise<string[]> {
    const [all, start] = [await this.services.keyValues.keys(), this.home + prefix];
    return all.filter((key) => key.startsWith(start)).map((key) => key.slice(this.home.length));
  }

  /** Null for a value that is missing or damaged. */
  async read<Value>(key: string, format: Format<Value>): Promise<Value | null> {
    return (await this.readMany([key], format)).values[0]?.[1] ?? null;
  }

  async readAll<Value>(prefix: string, format: Format<Value>): Promise<Found<Value>> {
    return this.readMany(await this.keys(prefix), format);
  }

  async readMany<Value>(keys: readonly string[], format: Format<Value>): Promise<Found<Value>> {
    const { keyValues, log } = this.services;
    const texts = keys.length > 0 ? await keyValues.read(keys.map((key) => this.home + key)) : [];
    const found: Found<Value> = { values: [], damagedKeys: [] };
    const pause = timeSlice();
    for (const [index, key] of keys.entries()) {
      const text = texts[index];
      if (typeof text !== "string") continue;
      try {
        found.values.push([key, unwrap(text, format)]);
      } catch (error) {
        if (!(error instanceof DamagedData)) throw error;
        found.damagedKeys.push(key);
      }
      if (index % 50 === 49) await pause();
    }
    if (found.damagedKeys.length > 0) log.error("Stored values are damaged", found.damagedKeys);
    return found;
  }

  /** Values are written in their order, and a write can stop between two of them. */
  async write<Value>(
    values: Readonly<Record<string, Value>>,
    format: Format<Value>,
  ): Promise<void> {
    const entries = Object.entries(values).map(
      ([key, value]) => [this.home + key, wrap(value, format)] as const,
    );
    if (entries.length > 0) await this.saving(() => this.services.keyValues.write(entries));
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.services.keyValues.remove(keys.map((key) => this.home + key));
  }

  async copyFile(from: CounterStorage, name: string): Promise<void> {
    const bytes = await from.files.read(name);
    if (bytes) await this.files.write(name, bytes);
  }

  private async saving(write: () => Promise<void>): Promise<void> {
    if (this.isRemoved) throw new Problem(msg("That counter has been deleted."));
    await saving(write());
  }
}

const openedBy = memoize((_: Extra) => new Map<string, CounterStorage>());

/** The same object each time, so that what has been read from it can be kept beside it. */
export function storageOf(extra: Extra, id: string): CounterStorage {
  const storage = openedBy(extra).get(id) ?? new CounterStorage(extra, id);
  openedBy(extra).set(id, storage);
  return storage;
}

export function storageIdsWithFiles(files: FileStore): Promise<string[]> {
  return files.list(FOLDER);
}

export async function removeStoragesExcept(extra: Extra, kept: ReadonlySet<string>): Promise<void> {
  const { keyValues, files } = extra;
  for (const [id, storage] of openedBy(extra)) {
    if (kept.has(id)) continue;
    storage.isRemoved = true;
    openedBy(extra).delete(id);
  }
  const staleKeys = (await keyValues.keys()).filter((key) => {
    const [folder, id = ""] = key.split("/", 2);
    return folder === FOLDER && !kept.has(id);
  });
  if (staleKeys.length > 0) await keyValues.remove(staleKeys);
  for (const id of await storageIdsWithFiles(files)) {
    if (!kept.has(id)) await files.remove(`${FOLDER}/${id}`);
  }
}

export async function saving(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (cause) {
    throw new Problem(
      msg("That couldn't be saved. Your phone may be full: free some space and try again."),
      { cause },
    );
  }
}
