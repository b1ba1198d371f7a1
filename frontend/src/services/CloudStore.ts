import type { Bytes } from "@/domain/bytes";

import type { Unsubscribe } from "./Unsubscribe";

/** Where one member writes in a shared space. Opaque, and at most 512 characters. */
export type SpaceAddress = string;

/** The space that only this cloud account can see, or one address of a shared space. */
export type Space = "private" | { address: SpaceAddress };

export interface CloudItem {
  /** Letters, digits, `.`, `_` and `-`; at most 200 of them. */
  name: string;
  /** Changes whenever the item is written. */
  version: string;
}

/** `account` is an opaque id that differs between cloud accounts. */
export type CloudStatus = { state: "on"; account: string } | { state: "off" };

/** `gone` means that the cloud answered and the shared space no longer exists. */
export type CloudFailure = "off" | "unreachable" | "full" | "gone";

export class CloudError extends Error {
  override name = "CloudError";
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure, options?: ErrorOptions) {
    super(`The cloud is ${failure}`, options);
    this.failure = failure;
  }
}

/** The user's own cloud storage. Every call rejects with a `CloudError`. */
export interface CloudStore {
  /** What the user calls it: "iCloud", "Google Drive". */
  name: string;
  status(): Promise<CloudStatus>;
  /** Takes the user to where the cloud is turned on. */
  turnOn(): Promise<void>;
  /** Creates or replaces an item, and gives its new version. */
  put(space: Space, name: string, bytes: Bytes): Promise<string>;
  get(space: Space, name: string): Promise<Bytes | null>;
  list(space: Space): Promise<CloudItem[]>;
  /** A missing item is no error. */
  remove(space: Space, name: string): Promise<void>;
  /** A hint that another phone wrote something. It may come late, or never. */
  onChange(listener: () => void): Unsubscribe;
  /** Makes a shared space, and gives this member's address in it. */
  createSpace(): Promise<SpaceAddress>;
  /** Where a joiner will write: a new folder on Drive; null on iCloud, where it is the inviter's address. */
  reserveAddress(): Promise<SpaceAddress | null>;
  /** Enters the space at the inviter's address. Entering again is no error. */
  openSpace(inviter: SpaceAddress): Promise<void>;
  /** Ends this member's part in the space at their own address. A closed one is no error. */
  closeSpace(own: SpaceAddress): Promise<void>;
}
