import { DamagedData, type Format, NewerFormat, unlessDamaged, unpack } from "@/domain/envelope";
import {
  type ChunkEntries,
  type CloudIndex,
  type ItemRef,
  ROLL_UP,
  uploadName,
  withRecent,
} from "@/domain/sync/cloudIndex";
import type { Cipher } from "@/services/Cipher";
import type { CloudItem } from "@/services/CloudStore";

import type { CloudFolder } from "./CloudFolder";
import type { Replica } from "./Replica";
import { entriesOf, type KnownIndex } from "./ReplicationState";
import { inBatches, type Round } from "./Round";
import { digestOf } from "../sealing";

export type ChunkReceiver = Pick<Replica, "chunks" | "merge" | "isDamaged">;

export class UnreadableRollUp extends DamagedData {
  constructor(readonly item: ItemRef) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- only logs show it
    super("An index's older entries can't be read");
  }
}

/** Null if the index is gone or is passed over. `known` is the same writer's index as last read. */
export async function readIndex<Header>(
  folder: CloudFolder,
  item: CloudItem,
  format: Format<CloudIndex<Header>>,
  known?: KnownIndex | null,
): Promise<{ index: KnownIndex; header: Header } | null> {
  const bytes = await folder.get(item);
  if (!bytes) return null;
  const { header, digest, merged, rollUp, recent, unreadable } = unpack(bytes, format);

  const isRollUpKnown = known && known.rollUp?.name === rollUp?.name;
  const rolledUp = isRollUpKnown ? known.rolledUp : await readRollUp(folder, rollUp);

  const before = known ? entriesOf(known) : {};
  const wasUnmerged = new Set(known?.unmerged);
  const unmerged = Object.entries(withRecent(rolledUp, recent)).flatMap(([name, entry]) => {
    const isKnown =
      before[name]?.item && before[name].digest === entry.digest && !wasUnmerged.has(name);
    return entry.item && !isKnown ? name : [];
  });
  return {
    header,
    index: { item, digest, merged, rollUp, rolledUp, recent, unreadable, unmerged },
  };
}

async function readRollUp(folder: CloudFolder, item: ItemRef | null): Promise<ChunkEntries> {
  if (!item) return {};
  try {
    return unpack((await folder.get(item)) ?? new Uint8Array(), ROLL_UP);
  } catch (error) {
    throw error instanceof DamagedData ? new UnreadableRollUp(item) : error;
  }
}

interface Pull {
  round: Round;
  cipher: Cipher;
  folder: CloudFolder;
  index: KnownIndex;
  isOwn: boolean;
  /** Hears of each chunk that needs no more fetching, or of its upload if that wouldn't do. */
  onResult?: (name: string, unreadableUpload?: string) => void;
}

/** Fetches and merges those of the named chunks that differ from the receiver's, newest first. */
export async function pullChunks(
  pull: Pull,
  names: readonly string[],
  receiver: ChunkReceiver,
): Promise<void> {
  if (names.length === 0) return;
  const { round, cipher, folder, index, isOwn, onResult } = pull;
  const entries = entriesOf(index);
  const held = new Map((await receiver.chunks()).map(({ name, digest }) => [name, digest]));

  const differing = [...names]
    .sort()
    .reverse()
    .flatMap((name) => {
      const { digest, item } = entries[name] ?? {};
      if (item && digest !== held.get(name)) return { name, digest, item };
      onResult?.(name);
      return [];
    });

  await inBatches(round, differing, async ({ name, digest, item }) => {
    const agrees = await unlessDamaged(async () => {
      const bytes = await folder.get(item);
      // A partner may be rewriting it just now, but nobody else writes one's own.
      if (!bytes && isOwn) throw new DamagedData("A chunk is missing");
      if (!bytes) return false;
      const isIntact = (await digestOf(cipher, bytes)) === digest;
      await receiver.merge(name, bytes, isOwn).catch((error: unknown) => {
        // Going on would overwrite, for good, rows that this person's last phone could read.
        throw isOwn && isIntact && error instanceof DamagedData ? new NewerFormat() : error;
      });
      return isIntact;
    }, round.onSkipped);
    onResult?.(name, agrees ? undefined : uploadName(item, digest));
  });
}
