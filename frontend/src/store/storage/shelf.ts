import { DamagedData, type Guard, unwrap, wrap } from "@/domain/envelope";
import { Problem } from "@/domain/Problem";
import type { FileStore } from "@/services/FileStore";
import type { Services } from "@/services/Services";

/**
 * All that the phone keeps for one counter. A replacement is filled on a shelf of its own and
 * takes over in one write, so a killed app finds the old data whole or the new data whole.
 */
export interface Shelf {
  id: string;
  files: FileStore;
  /** Null if never written. Throws `DamagedData`. */
  read<Value>(key: string, isValid: Guard<Value>): Promise<Value | null>;
  readAll<Value>(prefix: string, isValid: Guard<Value>): Promise<Found<Value>>;
  write(values: Readonly<Record<string, unknown>>): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface Found<Value> {
  values: [key: string, value: Value][];
  damagedKeys: string[];
}

type Storage = Pick<Services, "keyValues" | "files">;

const SHELVES = "shelves";

export function openShelf({ keyValues, files }: Storage, id: string): Shelf {
  const home = `${SHELVES}/${id}/`;
  return {
    id,
    files: {
      read: (name) => files.read(home + name),
      write: (name, bytes) => saving(files.write(home + name, bytes)),
      remove: (name) => files.remove(home + name),
      list: (folder) => files.list(home + folder),
      uri: (name) => files.uri(home + name),
    },

    async read(key, isValid) {
      const [text] = await keyValues.read([home + key]);
      return typeof text === "string" ? unwrap(text, isValid) : null;
    },

    async readAll<Value>(prefix: string, isValid: Guard<Value>) {
      const stored = (await keyValues.keys()).filter((key) => key.startsWith(home + prefix));
      const texts = await keyValues.read(stored);
      const found: Found<Value> = { values: [], damagedKeys: [] };
      stored.forEach((storedKey, index) => {
        const key = storedKey.slice(home.length);
        try {
          found.values.push([key, unwrap(texts[index] ?? "", isValid)]);
        } catch (error) {
          if (!(error instanceof DamagedData)) throw error;
          found.damagedKeys.push(key);
        }
      });
      return found;
    },

    write: (values) =>
      saving(
        keyValues.write(Object.entries(values).map(([key, value]) => [home + key, wrap(value)])),
      ),

    remove: (keys) => keyValues.remove(keys.map((key) => home + key)),
  };
}

export async function clearShelvesExcept(
  { keyValues, files }: Storage,
  kept: readonly string[],
): Promise<void> {
  const staleKeys = (await keyValues.keys()).filter((key) => {
    const [folder, id = ""] = key.split("/");
    return folder === SHELVES && !kept.includes(id);
  });
  if (staleKeys.length > 0) await keyValues.remove(staleKeys);
  for (const id of await files.list(SHELVES)) {
    if (!kept.includes(id)) await files.remove(`${SHELVES}/${id}`);
  }
}

export async function saving(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (cause) {
    throw new Problem(
      "That couldn't be saved. Your phone may be full: free some space and try again.",
      { cause },
    );
  }
}
