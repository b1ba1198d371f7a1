import type { Bytes } from "@/domain/bytes";
import { CloudError, type CloudStore, type Space } from "@/services/CloudStore";

/** iCloud gives a shared space one address; Drive gives it one for each member. */
type SpaceLayout = "one_address" | "two_addresses";

export interface StoredItem {
  /** `private/ACCOUNT`, or a shared address. */
  folder: string;
  name: string;
  bytes: Bytes;
  version: string;
}

export interface Folder {
  owner: string;
  guests: Set<string>;
  guestsMayWrite: boolean;
  items: Map<string, StoredItem>;
}

/** Everyone's cloud storage, by account. */
export class MemoryCloud {
  /** Called with each item that is written. */
  onPut?: (item: StoredItem) => void;
  readonly folders = new Map<string, Folder>();
  /** The accounts that have no room left. A folder counts against its owner, whoever writes. */
  readonly fullAccounts = new Set<string>();
  private serial = 0;

  constructor(public layout: SpaceLayout = "one_address") {}

  items(kind: "private" | "shared"): StoredItem[] {
    const all = [...this.folders.values()].flatMap(({ items }) => [...items.values()]);
    return all.filter(({ folder }) => folder.startsWith(kind));
  }

  storeFor(account: string): CloudStore {
    const addressOf = (space: Space): string =>
      space === "private" ? `private/${account}` : space.address;
    const enter = (space: Space, purpose: "read" | "write"): Folder => {
      const folder =
        space === "private"
          ? this.folder(addressOf(space), account)
          : this.folders.get(space.address);
      if (
        !folder ||
        (folder.owner !== account && folder.guestsMayWrite && !folder.guests.has(account))
      ) {
        throw new CloudError("gone");
      }
      if (purpose === "write" && folder.owner !== account && !folder.guestsMayWrite) {
        throw new Error("Only its owner may write at this address");
      }
      return folder;
    };

    return {
      name: "iCloud",
      status: async () => ({ state: "on", account }),
      turnOn: async () => undefined,
      get: async (space, name) => enter(space, "read").items.get(name)?.bytes ?? null,
      async stat(space, name) {
        const item = enter(space, "read").items.get(name);
        return item ? { name, version: item.version } : null;
      },
      list: async (space) =>
        [...enter(space, "read").items.values()].map(({ name, version }) => ({ name, version })),
      put: async (space, name, bytes) => {
        const folder = enter(space, "write");
        if (this.fullAccounts.has(folder.owner)) throw new CloudError("full");
        const item = {
          folder: addressOf(space),
          name,
          bytes: Uint8Array.from(bytes),
          version: this.nextId(),
        };
        folder.items.set(name, item);
        this.onPut?.(item);
        return { name, version: item.version };
      },
      remove: async (space, name) => void enter(space, "write").items.delete(name),
      // Neither real cloud tells a running app of a change.
      createSpace: async () => this.newAddress(account),
      reserveAddress: async () => (this.layout === "one_address" ? null : this.newAddress(account)),
      openSpace: async (inviter) => {
        const folder = this.folders.get(inviter);
        if (!folder) throw new CloudError("gone");
        folder.guests.add(account);
      },
      closeSpace: async (own) => {
        const folder = this.folders.get(own);
        if (!folder) return;
        if (folder.owner === account) this.folders.delete(own);
        folder.guests.delete(account);
      },
    };
  }

  private newAddress(account: string): string {
    if (this.fullAccounts.has(account)) throw new CloudError("full");
    const address = `shared/${this.nextId()}`;
    this.folder(address, account);
    return address;
  }

  /** Makes the folder if there is none. */
  folder(address: string, owner: string): Folder {
    const folder = this.folders.get(address) ?? {
      owner,
      guests: new Set(),
      guestsMayWrite: this.layout === "one_address",
      items: new Map(),
    };
    this.folders.set(address, folder);
    return folder;
  }

  /** Differs between runs, since a dev phone remembers versions across a restart of this cloud. */
  private nextId(): string {
    return `${Date.now().toString(36)}-${(this.serial += 1)}`;
  }
}
