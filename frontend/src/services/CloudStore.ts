import type { Bytes } from "@/domain/bytes";
import type { ItemRef } from "@/domain/sync/cloudIndex";

/** Where one member writes in a shared space. Opaque, and at most 512 characters. */
export type SpaceAddress = string;

/** The space that only this cloud account can see, or one address of a shared space. */
export type Space = "private" | { address: SpaceAddress };

export interface CloudItem extends ItemRef {
  /** Changes whenever the item is written. */
  version: string;
}

/** `account` is an opaque id that differs between cloud accounts. */
export type CloudStatus = { state: "on"; account: string } | { state: "off" };

export type CloudFailure =
  | "off"
  | "unreachable"
  | "full"
  /** The shared space lies in the partner's storage, which is full. */
  | "partner_full"
  /** The user is signed in, but must first see to their account, such as by accepting new terms. */
  | "account_on_hold"
  /** The cloud answered, and this account can't find the shared space. */
  | "gone";

export class CloudError extends Error {
  override name = "CloudError";
  readonly failure: CloudFailure;
  /** How long the cloud asked to be left alone. */
  readonly retryAfterMs: number;

  constructor(failure: CloudFailure, options?: ErrorOptions & { retryAfterMs?: number }) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- only logs show it
    super(`The cloud call failed: ${failure}`, options);
    this.failure = failure;
    this.retryAfterMs = options?.retryAfterMs ?? 0;
  }
}

/** The user's own cloud storage. Every call rejects with a `CloudError`. */
export interface CloudStore {
  /** What the user calls it: "iCloud", "Google Drive". */
  name: string;
  status(): Promise<CloudStatus>;
  /** Takes the user to where the cloud is turned on. */
  turnOn(): Promise<void>;
  /** Lets the user pick another account. Missing where only the phone's own settings can. */
  chooseAccount?: () => Promise<void>;
  /** Replaces the item with this id. With none it makes one, which on Drive may share its name. */
  put(space: Space, name: string, bytes: Bytes, id?: string): Promise<CloudItem>;
  /** This and the next two calls need no id, but without one Drive must list the whole space. */
  get(space: Space, name: string, id?: string): Promise<Bytes | null>;
  /** Reads no content. It is the cheap way to ask whether an item has changed. */
  stat(space: Space, name: string, id?: string): Promise<CloudItem | null>;
  /** A missing item is no error. */
  remove(space: Space, name: string, id?: string): Promise<void>;
  list(space: Space): Promise<CloudItem[]>;
  /** Makes a shared space, and gives this member's address in it. */
  createSpace(): Promise<SpaceAddress>;
  /** Where a joiner will write: a new folder on Drive; null on iCloud, where it is the inviter's address. */
  reserveAddress(): Promise<SpaceAddress | null>;
  /** Enters the space at the inviter's address. Entering again is no error. */
  openSpace(inviter: SpaceAddress): Promise<void>;
  /** Ends this member's part in the space at their own address. A closed one is no error. */
  closeSpace(own: SpaceAddress): Promise<void>;
}
