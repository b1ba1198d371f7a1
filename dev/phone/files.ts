import type { Bytes } from "@/domain/bytes";
import type { FileStore } from "@/services/FileStore";

/** Where a pretend folder keeps its files, by their whole names. */
export interface Shelf {
  names(): Promise<string[]>;
  get(name: string): Promise<Bytes | undefined>;
  set(name: string, bytes: Bytes): Promise<void>;
  delete(names: string[]): Promise<void>;
  uri(name: string): Promise<string | null>;
}

export function filesOn(shelf: Shelf): FileStore {
  const prefixOf = (folder: string): string => (folder === "" ? "" : `${folder}/`);
  const inside = async (folder: string): Promise<string[]> =>
    (await shelf.names()).filter((name) => name.startsWith(prefixOf(folder)));
  return {
    read: async (name) => (await shelf.get(name)) ?? null,
    write: (name, bytes) => shelf.set(name, new Uint8Array(bytes)),
    remove: async (name) => shelf.delete([name, ...(await inside(name))]),
    async list(folder) {
      const child = (name: string): string =>
        name.slice(prefixOf(folder).length).replace(/\/.*/, "");
      return [...new Set((await inside(folder)).map(child))];
    },
    uri: (name) => shelf.uri(name),
  };
}

export async function bytesAt(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
