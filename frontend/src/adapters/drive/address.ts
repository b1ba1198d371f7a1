import { DamagedData } from "@/domain/envelope";
import { CloudError, type SpaceAddress } from "@/services/CloudStore";

/** A file or folder that may need its resource key to be opened by link. */
export interface Linked {
  id: string;
  resourceKey?: string;
}

export interface SharedFolder extends Linked {
  /** The account that writes in it. */
  owner: string;
}

// These come from the partner's phone, and their parts go into a path, a query and a header.
const ADDRESS = /^([\w-]+)\/([\w-]+)(?:\/([\w-]+))?$/;
const ITEM_ID = /^([\w-]+)(?:\/([\w-]+))?$/;

export function addressOf(folder: SharedFolder): SpaceAddress {
  return `${folder.owner}/${itemIdOf(folder)}`;
}

export function folderAt(address: SpaceAddress): SharedFolder {
  const [, owner, id, resourceKey] = ADDRESS.exec(address) ?? [];
  if (!owner || !id) throw new CloudError("gone", { cause: "Not an address on Google Drive" });
  return { owner, id, resourceKey };
}

export function itemIdOf({ id, resourceKey }: Linked): string {
  return resourceKey ? `${id}/${resourceKey}` : id;
}

export function fileAt(itemId: string): Linked {
  const [, id, resourceKey] = ITEM_ID.exec(itemId) ?? [];
  if (!id) throw new DamagedData("Not the id of a file on Google Drive");
  return { id, resourceKey };
}

export function resourceKeyHeaders(files: Linked[]): Record<string, string> {
  const pairs = files.flatMap(({ id, resourceKey }) => (resourceKey ? `${id}/${resourceKey}` : []));
  return pairs.length > 0 ? { "X-Goog-Drive-Resource-Keys": pairs.join() } : {};
}
