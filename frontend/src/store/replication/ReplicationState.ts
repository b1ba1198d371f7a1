import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";

import type { Format } from "@/domain/envelope";
import {
  type ChunkEntries,
  type CloudIndex,
  type ItemRef,
  withRecent,
} from "@/domain/sync/cloudIndex";
import { CloudError, type CloudItem } from "@/services/CloudStore";

import { memoize } from "../memoize";
import type { CounterStorage } from "../storage/CounterStorage";

/** An index as this phone last read or wrote it. */
export interface KnownIndex extends Omit<CloudIndex<never>, "header"> {
  item: CloudItem | null;
  rolledUp: ChunkEntries;
  /** The names of its chunks that this phone has yet to merge. */
  unmerged: string[];
}

/** What a phone remembers of one space. All of it can be found again in the cloud. */
interface Memory {
  /** Writes have begun that are not all recorded here. It is stored first, and cleared last. */
  isWriting: boolean;
  /** `published` is the digest of the index's own bytes. Only items with this `tag` are overwritten. */
  own: KnownIndex & { tag: string; published: string | null };
  peer: (KnownIndex & { header: unknown }) | null;
  /** The peer's digest, as of the last time that all of its chunks were merged. */
  merged: string | null;
  /** For each upload of the peer's that couldn't be read, the version of its index at the time. */
  unreadable: Record<string, string>;
  /** This writer's images in the space, by id. */
  images: Record<string, ItemRef>;
  /** The ids of the images that the peer is known to hold. */
  peerImages: string[];
}

export const NO_INDEX: KnownIndex = {
  item: null,
  digest: "",
  merged: null,
  rollUp: null,
  rolledUp: {},
  recent: {},
  unreadable: [],
  unmerged: [],
};

export const entriesOf = memoize(({ rolledUp, recent }: KnownIndex) =>
  withRecent(rolledUp, recent),
);

const BLANK: Memory = {
  own: { ...NO_INDEX, tag: "", published: null },
  peer: null,
  merged: null,
  unreadable: {},
  images: {},
  peerImages: [],
  isWriting: false,
};

const FIELD: Format<unknown> = {
  version: 2,
  isValid: (value): value is unknown => value !== undefined,
};

/** Kept in memory and stored a field at a time, so that a small change makes a small write. */
export class ReplicationState {
  now: Memory;
  /** The space may hold items of this writer's that `now` doesn't name. */
  needsSweep: boolean;
  /** Since the app launched, the cloud has confirmed that the own index is as remembered. */
  isVerified = false;
  writesUnderWay = 0;
  private readonly saving = new Mutex();

  private constructor(
    private readonly storage: CounterStorage,
    private stored: Memory,
  ) {
    this.now = stored;
    this.needsSweep = stored.isWriting;
  }

  static of = memoize(async (storage: CounterStorage) => {
    const { values, damagedKeys } = await storage.readMany(Object.keys(BLANK), FIELD);
    const stored = { ...BLANK, ...Object.fromEntries(values) };
    return new ReplicationState(storage, {
      ...stored,
      isWriting: stored.isWriting || damagedKeys.length > 0,
    });
  });

  set(change: Partial<Memory>): void {
    this.now = { ...this.now, ...change };
  }

  save(change: Partial<Memory> = {}): Promise<void> {
    this.set(change);
    return this.saving.runExclusive(async () => {
      const { now, stored } = this;
      const changed = Object.entries(now).filter(
        ([field, value]) => !isEqual(value, stored[field as keyof Memory]),
      );
      await this.storage.write(Object.fromEntries(changed), FIELD);
      this.stored = now;
    });
  }

  /** Runs a write to the cloud. If its answer is lost, or the app is killed, a sweep follows. */
  async writing<Result>(write: () => Promise<Result>): Promise<Result> {
    this.writesUnderWay += 1;
    try {
      if (!this.stored.isWriting || !this.now.isWriting) await this.save({ isWriting: true });
      return await write();
    } catch (error) {
      const isRefused =
        error instanceof CloudError && ["full", "partner_full"].includes(error.failure);
      this.needsSweep ||= !isRefused;
      throw error;
    } finally {
      this.writesUnderWay -= 1;
    }
  }

  /** Stores all that has been recorded, and whether anything is still in doubt. */
  settle(): Promise<void> {
    return this.save({ isWriting: this.needsSweep || this.writesUnderWay > 0 });
  }
}
