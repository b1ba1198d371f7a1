import { DamagedData, unwrap, wrap } from "@/domain/envelope";
import type { MemberId } from "@/domain/records/model";
import { isName, isPlainObject } from "@/domain/records/shape";
import type { KeyValueStore } from "@/services/KeyValueStore";

import { saving } from "./shelf";

export interface Identity {
  shelfId: string;
  /** The same on both partners' phones. Only records of one counter ever merge. */
  counterId: string;
  memberId: MemberId;
  /** Names this person's copy in their own cloud. It outlasts a join or an import. */
  copyId: string;
}

/** The one value that says which shelf is in use. */
export interface Root {
  identity: Identity | null;
  /** The counter that this phone had before it joined or restored another. */
  setAside: Identity | null;
}

export const EMPTY_ROOT: Root = { identity: null, setAside: null };

// Everything else is found through the root, so it is kept twice.
const KEYS = ["root", "root-spare"];

export async function readRoot(keyValues: KeyValueStore): Promise<Root> {
  const [text, spare] = (await keyValues.read(KEYS)).filter((value) => value !== null);
  if (text === undefined) return EMPTY_ROOT;
  try {
    return unwrap(text, isRoot);
  } catch (error) {
    if (error instanceof DamagedData && spare !== undefined) return unwrap(spare, isRoot);
    throw error;
  }
}

export function writeRoot(keyValues: KeyValueStore, root: Root): Promise<void> {
  return saving(keyValues.write(KEYS.map((key) => [key, wrap(root)])));
}

function isRoot(value: unknown): value is Root {
  return isPlainObject(value) && [value.identity, value.setAside].every(isIdentityOrNull);
}

function isIdentityOrNull(value: unknown): boolean {
  if (!isPlainObject(value)) return value === null;
  return [value.shelfId, value.counterId, value.memberId, value.copyId].every(isName);
}
