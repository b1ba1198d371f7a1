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

// An address comes from the partner's phone, and its parts go into a path, a query and a header.
const ADDRESS = /^([\w-]+)\/([\w-]+)(?:\/([\w-]+))?$/;

export function addressOf({ owner, id, resourceKey }: SharedFolder): SpaceAddress {
  return [owner, id, resourceKey].filter(Boolean).join("/");
}

export function folderAt(address: SpaceAddress): SharedFolder {
  const [, owner, id, resourceKey] = ADDRESS.exec(address) ?? [];
  if (!owner || !id) throw new CloudError("gone", { cause: "Not an address on Google Drive" });
  return { owner, id, resourceKey };
}

export function resourceKeyHeaders(files: Linked[]): Record<string, string> {
  const pairs = files.flatMap(({ id, resourceKey }) => (resourceKey ? `${id}/${resourceKey}` : []));
  return pairs.length > 0 ? { "X-Goog-Drive-Resource-Keys": pairs.join() } : {};
}
