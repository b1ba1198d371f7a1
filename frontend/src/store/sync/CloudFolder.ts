import type { Bytes } from "@/domain/bytes";

/** The edition of an item whose name alone decides its content, such as an image. */
export const UNCHANGING = "unchanging";

export interface FolderItem {
  name: string;
  /** False for an item that this member wrote, on this phone or an earlier one. */
  fromPartner: boolean;
}

/**
 * One space, for the length of one sync. Names hold letters, digits, `_` and `-`. In the shared
 * space each member has their own set of names, and everything is sealed and opened on the way.
 */
export interface CloudFolder {
  /** What was there when the sync began, with this phone's changes since. */
  items(prefix: string): FolderItem[];
  /**
   * Hands over each item that changed since this phone last took or wrote it. One that won't open,
   * or for which `take` throws `DamagedData` or `NewerFormat`, is reported and tried again next time.
   */
  takeChanged(
    prefix: string,
    take: (bytes: Bytes, item: FolderItem) => Promise<void>,
  ): Promise<void>;
  /** Reads an item by name, from either member. Null if it is missing or won't open. */
  fetch(name: string, key?: string): Promise<Bytes | null>;
  /**
   * Writes an item, unless the cloud still has what this phone wrote for the same `edition`.
   * `produce` gives null when there is nothing to write. `key` seals it in place of the pair's key.
   */
  publish(
    name: string,
    edition: string,
    produce: () => Promise<Bytes | null>,
    key?: string,
  ): Promise<void>;
  remove(name: string): Promise<void>;
}
