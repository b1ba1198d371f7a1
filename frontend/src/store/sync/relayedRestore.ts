import { base64 } from "@scure/base";

import { type Format, pack, unpack } from "@/domain/envelope";
import { type OutboxEntry, quietEntry } from "@/domain/notes/delivery";
import { isUnsent, type Note } from "@/domain/notes/note";
import { isStamp, type Stamp } from "@/domain/records/stamp";

import { notesIn, replicaOf } from "../counters/CounterReplica";
import { selectPair, selectPairThreads } from "../notes/selectors";
import { changeOutbox } from "../notes/storage/outbox";
import { selectDeviceRole, selectStorageId } from "../records/selectors";
import { relayHeard } from "../relay/slice";
import { entriesOf, NO_INDEX, ReplicationState } from "../replication/ReplicationState";
import { seal, unseal } from "../sealing";
import { selectPairing } from "../sharing/selectors";
import { sharedStorageId } from "../sharing/sharedFolders";
import { storageOf } from "../storage/CounterStorage";
import type { Thunk, Wiring } from "../types";

const SEAL_NAME = "restored";
const LAST_ANSWERED = "restore-answered";
const TAKEOVER: Format<Stamp> = { version: 1, isValid: isStamp };

/**
 * An iCloud share counts against the inviter's storage. While that is full, notes cross only by relay
 * and push, and neither of the inviter's spaces has them. So their next phone asks the partner's.
 */
export function wireRelayedRestore({ dispatch, listen }: Wiring): void {
  listen({
    actionCreator: relayHeard,
    effect: async ({ payload }) => {
      // A phone says whether its notifications are on each time it joins the room.
      if (payload.type === "presence") await dispatch(announceRestore());
      if (payload.type === "restored") await dispatch(resendUnpublished(payload.sealed));
    },
  });
}

function announceRestore(): Thunk {
  return async (_, getState, { cipher, relay }) => {
    const [pair, device] = [selectPair(getState()), selectDeviceRole(getState())];
    if (!pair || device?.role !== "claiming") return;
    const under = { key: pair.key, name: SEAL_NAME, author: pair.self };
    const sealed = await seal(cipher, under, pack(device.writer, TAKEOVER));
    relay.send({ type: "restored", sealed: base64.encode(sealed) });
  };
}

/** Once for each takeover: the outbox then keeps each note until the new phone has it. */
function resendUnpublished(sealed: string): Thunk {
  return async (dispatch, getState, extra) => {
    const state = getState();
    const [pair, pairing] = [selectPair(state), selectPairing(state)];
    const [storageId, threads] = [selectStorageId(state), selectPairThreads(state)];
    if (!pair || !pairing || !storageId || !threads) return;
    const under = { key: pair.key, name: SEAL_NAME, author: pair.partner };
    const takeover = unpack(await unseal(extra.cipher, under, base64.decode(sealed)), TAKEOVER);
    const memory = storageOf(extra, sharedStorageId(pairing.channel));
    if ((await memory.read(LAST_ANSWERED, TAKEOVER)) === takeover) return;

    const entryFor = (note: Note): [string, OutboxEntry] => [
      note.id,
      {
        ...quietEntry({ note, partner: pair.partner }),
        change: isUnsent(note) ? "unsend" : "note",
      },
    ];
    const { own, peer } = (await ReplicationState.of(memory)).now;
    const indexes = [own, peer ?? NO_INDEX].map((index) => entriesOf(index));
    const replica = dispatch(replicaOf(storageId, threads));
    for (const chunk of (await replica.chunks()).reverse()) {
      if (indexes.some((entries) => entries[chunk.name]?.digest === chunk.digest)) continue;
      const notes = await notesIn(chunk);
      await dispatch(
        changeOutbox(replica.storage, (outbox) =>
          Object.fromEntries(notes.filter(({ id }) => !outbox[id]).map(entryFor)),
        ),
      );
    }
    await memory.write({ [LAST_ANSWERED]: takeover }, TAKEOVER);
  };
}
