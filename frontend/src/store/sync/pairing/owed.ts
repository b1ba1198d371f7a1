import type { Bytes } from "@/domain/bytes";
import { type Format, pack, unpack } from "@/domain/envelope";
import { ZERO_STAMP } from "@/domain/records/stamp";
import { type LeaveTask, threadOf } from "@/domain/sharing/pairingState";

import { replicaOf } from "../../counters/CounterReplica";
import { selectRoot } from "../../records/selectors";
import { type Chunk, imagesOf, type Source } from "../../replication/Replica";
import { entriesOf, NO_INDEX, ReplicationState } from "../../replication/ReplicationState";
import { SyncInterrupted } from "../../replication/Round";
import { seal, unseal } from "../../sealing";
import { sharedStorageId } from "../../sharing/sharedFolders";
import { storageOf } from "../../storage/CounterStorage";
import { copiesIn } from "../../storage/root";
import type { Thunk } from "../../types";

const LIST_FILE = "owed";
const LIST: Format<Omit<Chunk, "read">[]> = { version: 1, isValid: Array.isArray };

/**
 * What a former partner is still owed, as it stood at the leave. The first call seals it into files of
 * its own, so that it outlasts the counter, and nothing that is written later can be offered.
 */
export function freezeOwed(task: LeaveTask): Thunk<Promise<Source>> {
  return async (dispatch, getState, extra) => {
    const { membership, leftAt } = task;
    const storage = storageOf(extra, sharedStorageId(membership.channel));
    const under = { key: membership.channel.partner?.pairKey ?? "", author: membership.memberId };
    async function read(name: string): Promise<Bytes | null> {
      const sealed = await storage.files.read(name);
      return sealed && unseal(extra.cipher, { ...under, name }, sealed);
    }
    async function write(name: string, bytes: Bytes | null): Promise<void> {
      if (bytes)
        await storage.files.write(name, await seal(extra.cipher, { ...under, name }, bytes));
    }
    const sourceOf = (chunks: Omit<Chunk, "read">[]): Source => ({
      chunks: async () =>
        chunks.map((chunk) => ({ ...chunk, read: () => read(`chunks/${chunk.digest}`) })),
      readImage: ({ id }) => read(`images/${id}`),
    });

    const frozen = await read(LIST_FILE);
    if (frozen) return sourceOf(unpack(frozen, LIST));

    const { own, peer, peerImages } = (await ReplicationState.of(storage)).now;
    const copy = copiesIn(selectRoot(getState())).find(
      ({ copyId }) => copyId === membership.copyId,
    );
    // This phone has nothing to add, but what another of this person's has published stays on offer.
    if (!copy || leftAt === ZERO_STAMP) {
      return sourceOf(
        Object.entries(entriesOf(own)).map(([name, { digest }]) => ({ name, digest, images: [] })),
      );
    }

    const thread = { ...threadOf(membership), until: leftAt };
    const replica = dispatch(replicaOf(copy.storageId, { incoming: thread, outgoing: thread }));
    const [chunks, theirs, held] = [
      await replica.chunks(),
      entriesOf(peer ?? NO_INDEX),
      new Set(peerImages),
    ];
    try {
      for (const chunk of chunks.filter(({ name, digest }) => theirs[name]?.digest !== digest)) {
        await write(`chunks/${chunk.digest}`, await chunk.read());
      }
    } catch (error) {
      // A note that was already on its way in has changed a page.
      if (error instanceof SyncInterrupted) return dispatch(freezeOwed(task));
      throw error;
    }
    for (const image of imagesOf(chunks).filter(({ id }) => !held.has(id))) {
      await write(`images/${image.id}`, await replica.readImage(image));
    }
    await write(LIST_FILE, pack(chunks, LIST));
    return sourceOf(chunks);
  };
}
