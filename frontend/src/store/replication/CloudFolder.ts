import type { Bytes } from "@/domain/bytes";
import type { ItemRef } from "@/domain/sync/cloudIndex";
import type { CloudItem, CloudStore, Space } from "@/services/CloudStore";

/** Turns an item's content into what the cloud stores, and back. `key` is an image's own. */
export interface Codec {
  encode(bytes: Bytes, name: string, key?: string): Promise<Bytes>;
  /** Null for an item to pass over. Throws `DamagedData` for one that won't open. */
  decode(bytes: Bytes, name: string, key?: string): Promise<Bytes | null>;
}

const PLAIN: Codec = { encode: async (bytes) => bytes, decode: async (bytes) => bytes };

/** One writer's items: those in a space whose names begin with the prefix. */
export class CloudFolder {
  constructor(
    private readonly cloud: CloudStore,
    private readonly space: Space,
    readonly prefix = "",
    private readonly codec = PLAIN,
  ) {}

  async put({ name, id }: ItemRef, bytes: Bytes, key?: string): Promise<CloudItem> {
    return this.cloud.put(
      this.space,
      name,
      await this.codec.encode(bytes, this.bare(name), key),
      id,
    );
  }

  async get({ name, id }: ItemRef, key?: string): Promise<Bytes | null> {
    const bytes = await this.cloud.get(this.space, name, id);
    return bytes && this.codec.decode(bytes, this.bare(name), key);
  }

  stat({ name, id }: ItemRef): Promise<CloudItem | null> {
    return this.cloud.stat(this.space, name, id);
  }

  remove({ name, id }: ItemRef): Promise<void> {
    return this.cloud.remove(this.space, name, id);
  }

  async list(): Promise<CloudItem[]> {
    return (await this.cloud.list(this.space)).filter(({ name }) => name.startsWith(this.prefix));
  }

  bare(name: string): string {
    return name.slice(this.prefix.length);
  }
}
