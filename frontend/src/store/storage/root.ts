import { DamagedData, objectFormat, unwrap, wrap } from "@/domain/envelope";
import { isName, isPlainObject } from "@/domain/records/shape";
import type { DeviceRole } from "@/domain/sync/activeDevice";
import { type CopyIds, hasCopyIds } from "@/domain/sync/catalog";
import type { KeyValueStore } from "@/services/KeyValueStore";
import type { Services } from "@/services/Services";

import { saving, storageIdsWithFiles } from "./CounterStorage";

/** A copy of a counter, and where this phone keeps it. */
export interface Identity extends CopyIds {
  storageId: string;
}

/** The one value through which all others are found. */
export interface Root {
  /** The counter in use. */
  identity: Identity | null;
  /** Newest first. */
  earlier: Identity[];
  /** The cloud account that this phone was last seen signed in to. */
  account: string | null;
  /** By cloud account. */
  devices: Record<string, DeviceRole | undefined>;
  /** Storage that was found with no root, as after a phone's restore. Only a person deletes it. */
  unclaimed: string[];
  /** The copy that this install kept in a cloud in format 1, until that has been migrated. */
  format1: { copyId: string; account: string | null } | null;
}

export const EMPTY_ROOT: Root = {
  identity: null,
  earlier: [],
  account: null,
  devices: {},
  unclaimed: [],
  format1: null,
};

/** It is kept twice, in case one is damaged. */
export const ROOT_KEYS = ["root", "root-spare"];

const ROOT = objectFormat<Root>(
  2,
  ({ identity, earlier, devices }) =>
    (identity === null || isIdentity(identity)) &&
    Array.isArray(earlier) &&
    earlier.every(isIdentity) &&
    isPlainObject(devices),
);

export async function readRoot({ keyValues, files }: Services): Promise<Root> {
  const [text, spare] = (await keyValues.read(ROOT_KEYS)).filter((value) => value !== null);
  if (text === undefined) return { ...EMPTY_ROOT, unclaimed: await storageIdsWithFiles(files) };
  try {
    return unwrap(text, ROOT);
  } catch (error) {
    if (error instanceof DamagedData && spare !== undefined) return unwrap(spare, ROOT);
    throw error;
  }
}

export function writeRoot(keyValues: KeyValueStore, root: Root): Promise<void> {
  return saving(keyValues.write(ROOT_KEYS.map((key) => [key, wrap(root, ROOT)])));
}

/** The counter in use, if any, and then the earlier ones. */
export function copiesIn({ identity, earlier }: Pick<Root, "identity" | "earlier">): Identity[] {
  return identity ? [identity, ...earlier] : earlier;
}

function isIdentity(value: unknown): boolean {
  return hasCopyIds(value) && isName(value.storageId);
}
