import type { Bytes } from "@/domain/bytes";
import type { FileStore } from "@/services/FileStore";

/** Where a pretend folder keeps its files, by their whole names. */
export interface Volume {
  names(): Promise<string[]>;
  get(name: string): Promise<Bytes | undefined>;
  set(name: string, bytes: Bytes): Promise<void>;
  delete(names: string[]): Promise<void>;
  uri(name: string): Promise<string | null>;
}

export function filesOn(volume: Volume): FileStore {
  const prefixOf = (folder: string): string => (folder === "" ? "" : `${folder}/`);
  const inside = async (folder: string): Promise<string[]> =>
    (await volume.names()).filter((name) => name.startsWith(prefixOf(folder)));
  return {
    read: async (name) => (await volume.get(name)) ?? null,
    write: (name, bytes) => volume.set(name, new Uint8Array(bytes)),
    remove: async (name) => volume.delete([name, ...(await inside(name))]),
    async list(folder) {
      const child = (name: string): string =>
        name.slice(prefixOf(folder).length).replace(/\/.*/, "");
      return [...new Set((await inside(folder)).map(child))];
    },
    uri: (name) => volume.uri(name),
  };
}

export async function bytesAt(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
