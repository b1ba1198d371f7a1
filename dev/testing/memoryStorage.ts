import type { Bytes } from "@/domain/bytes";
import type { KeyValueStore } from "@/services/KeyValueStore";

import { toDataUri } from "./images";
import type { Volume } from "../phone/files";

export function memoryKeyValues(values = new Map<string, string>()): KeyValueStore {
  return {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function memoryVolume(files = new Map<string, Bytes>()): Volume {
  return {
    names: async () => [...files.keys()],
    get: async (name) => files.get(name)?.slice(),
    set: async (name, bytes) => void files.set(name, bytes),
    delete: async (names) => names.forEach((name) => files.delete(name)),
    async uri(name) {
      const bytes = files.get(name);
      return bytes ? toDataUri(bytes) : null;
    },
  };
}
