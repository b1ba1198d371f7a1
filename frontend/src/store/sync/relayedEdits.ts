import { base64 } from "@scure/base";

import { pack, unpack } from "@/domain/envelope";
import { canonical, isSharedBetween, RECORD_CHUNK } from "@/domain/records/chunks";
import type { Entry } from "@/domain/records/ledger";
import { PHOTO_TABLES } from "@/domain/records/model";
import { MAX_SEALED_EDIT_LENGTH } from "@sincewe/protocol/relay";

import { replicaOf } from "../counters/CounterReplica";
import { recordsEdited, syncRequested } from "../events";
import { selectPair, selectPairThreads } from "../notes/selectors";
import { selectStorageId } from "../records/selectors";
import { relayHeard, selectIsInRoom } from "../relay/slice";
import { seal, unseal } from "../sealing";
import type { Thunk, Wiring } from "../types";

const SEAL_NAME = "edited";

/** An open partner sees an edit at once. Nothing depends on it: the cloud brings the same rows. */
export function wireRelayedEdits({ dispatch, listen }: Wiring): void {
  listen({ actionCreator: recordsEdited, effect: ({ payload }) => dispatch(sendEdit(payload)) });
  listen({
    actionCreator: relayHeard,
    effect: async ({ payload }) => {
      if (payload.type === "edited") await dispatch(receiveEdit(payload.sealed));
    },
  });
}

function sendEdit(entries: readonly Entry[]): Thunk {
  return async (_, getState, { cipher, relay }) => {
    const pair = selectPair(getState());
    if (!pair || !selectIsInRoom(getState())) return;
    const shared = entries.filter((entry) => isSharedBetween([pair.self, pair.partner], entry));
    // The old photo would go, or the new one take its place, before the new file was in the cloud.
    const changesPhotos = shared.some(([table]) => PHOTO_TABLES.some((name) => name === table));
    if (shared.length === 0 || changesPhotos) return;

    const under = { key: pair.key, name: SEAL_NAME, author: pair.self };
    const sealed = base64.encode(
      await seal(cipher, under, pack(shared.map(canonical), RECORD_CHUNK)),
    );
    if (sealed.length <= MAX_SEALED_EDIT_LENGTH) relay.send({ type: "edited", sealed });
  };
}

function receiveEdit(sealed: string): Thunk {
  return async (dispatch, getState, { cipher }) => {
    const pair = selectPair(getState());
    if (!pair) return;
    const under = { key: pair.key, name: SEAL_NAME, author: pair.partner };
    const entries = unpack(await unseal(cipher, under, base64.decode(sealed)), RECORD_CHUNK);

    const state = getState();
    const [storageId, threads] = [selectStorageId(state), selectPairThreads(state)];
    if (!storageId || !threads || selectPair(state)?.key !== pair.key) return;
    await dispatch(replicaOf(storageId, threads)).mergeRecords(entries, false);
    dispatch(syncRequested());
  };
}
