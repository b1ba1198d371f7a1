import { hasFile, type Note } from "./note";
import { allowanceFor } from "../plus/allowance";
import type { MemberId } from "../records/model";
import { isName, isPlainObject } from "../records/shape";

export const FREE_MEDIA_NOTES = allowanceFor(false).mediaNotes;

/** Each member's first drawings and photos. By id, so that one counts once however often it is met. */
export type MediaTally = Record<MemberId, string[]>;

export function tallyOf(notes: readonly Note[]): MediaTally {
  return notes
    .filter(({ kind }) => hasFile(kind))
    .reduce<MediaTally>((tally, { id, author }) => addTallies(tally, { [author]: [id] }), {});
}

export function addTallies(held: MediaTally, more: MediaTally): MediaTally {
  const sums = Object.entries(more).map(([member, ids]): [MemberId, string[]] => [
    member,
    [...new Set([...(held[member] ?? []), ...ids])].slice(0, FREE_MEDIA_NOTES),
  ]);
  return { ...held, ...Object.fromEntries(sums) };
}

export function isMediaTally(value: unknown): value is MediaTally {
  if (!isPlainObject(value)) return false;
  return Object.entries(value).every(
    ([member, ids]) => isName(member) && Array.isArray(ids) && ids.every(isName),
  );
}
