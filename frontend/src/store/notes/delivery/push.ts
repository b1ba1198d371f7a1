import { base64 } from "@scure/base";

import { jsonToBytes } from "@/domain/bytes";
import type { OutboxEntry } from "@/domain/notes/delivery";
import { imageOfNote } from "@/domain/notes/note";
import { cardsFor, type PushCard } from "@/domain/notes/pushCard";
import type { ItemRef } from "@/domain/sync/cloudIndex";
import type { ImageRef } from "@/domain/sync/image";
import { MAX_PUSH_SEALED_LENGTH } from "@sincewe/protocol/push";

import { sealFor } from "./seals";
import { selectIsOnline } from "../../phone/slice";
import { selectIsActiveDevice, selectSelf } from "../../records/selectors";
import { editSelf } from "../../records/thunks";
import { ImageQueue } from "../../replication/ImageQueue";
import { ReplicationState } from "../../replication/ReplicationState";
import { seal } from "../../sealing";
import { selectChannel, selectPairing } from "../../sharing/selectors";
import { sharedFolders, sharedStorageId } from "../../sharing/sharedFolders";
import { type CounterStorage, storageOf } from "../../storage/CounterStorage";
import { ImageFiles } from "../../storage/ImageFiles";
import type { State, Thunk } from "../../types";
import { type Pair, selectPair, selectPartnerHearsNothing, selectPartnerToken } from "../selectors";
import { selectOutbox } from "../slice";
import { updateEntries } from "../storage/outbox";
import { findNote } from "../storage/saveNotes";

/** From the invite on, so that a joiner's first note reaches an inviter whose app is closed. */
export const selectTakesPushes = (state: State): boolean =>
  selectChannel(state) !== null && selectIsActiveDevice(state);

/** Tells the partner this phone's token or, with no partner, makes the one that an ex holds useless. */
export function publishPushToken(): Thunk {
  return (dispatch, getState, { push, coalesce }) =>
    coalesce("push token", async () => {
      if (!selectTakesPushes(getState())) return push.unregister();
      if (!selectIsOnline(getState())) return;
      const pushToken = await push.register();
      if (!selectTakesPushes(getState()) || pushToken === selectSelf(getState()).pushToken) return;
      await dispatch(editSelf({ pushToken }));
    });
}

/** Sends the push that an entry owes. It waits for no cloud call but the upload of the note's own file. */
export function pushEntry(storage: CounterStorage, entry: OutboxEntry): Thunk {
  return async (dispatch, getState, { device, push }) => {
    const [pair, token] = [selectPair(getState()), selectPartnerToken(getState())];
    const note = await dispatch(findNote(storage, entry.note));
    if (!entry.push || !pair || !token || !note) return;

    const file = entry.change === "note" && imageOfNote(note);
    const image = file ? await dispatch(offerImage(storage, file)) : null;
    const cards = cardsFor({ note, ...(image && { image }) }, selectSelf(getState()).nickname);
    const { card, sealed } = await dispatch(sealLargest(cards, note.id, pair));

    // An iPhone's alert runs only the extension, which can't fetch a file, and not even that with alerts off.
    const isEnough = Boolean(card.widget ?? card.unsent) && !selectPartnerHearsNothing(getState());
    const wakesToo = entry.push === "alert" && device.platform === "ios" && !isEnough;
    if (!entry.wasPushed) await dispatch(updateEntries(storage, [entry.id], { wasPushed: true }));
    for (const alert of wakesToo ? [false, true] : [entry.push === "alert"]) {
      if (pair !== selectPair(getState()) || !selectOutbox(getState())[entry.id]) return;
      const outcome = await push.notifyPartner({ token, alert, note: { noteId: note.id, sealed } });
      if (outcome === "dead_token")
        return dispatch(updateEntries(storage, [entry.id], { push: null }));
      if (outcome !== "sent") return;
    }
    // A silent push may never come, so only an alert that carries the whole change counts as sending it.
    const isForwarded = entry.push === "alert" && (isEnough || image !== null);
    await dispatch(
      updateEntries(storage, [entry.id], { push: null, ...(isForwarded && { isForwarded }) }),
    );
  };
}

function offerImage(storage: CounterStorage, image: ImageRef): Thunk<Promise<ItemRef | null>> {
  return async (_, getState, extra) => {
    const pairing = selectPairing(getState());
    if (!pairing) return null;
    const state = await ReplicationState.of(storageOf(extra, sharedStorageId(pairing.channel)));
    const queue = new ImageQueue(state, sharedFolders(extra.cloud, extra.cipher, pairing).own);
    return queue.upload(image, () => ImageFiles.of(storage, extra.cipher).read(image));
  };
}

function sealLargest(
  cards: PushCard[],
  noteId: string,
  pair: Pair,
): Thunk<Promise<{ card: PushCard; sealed: string }>> {
  return async (_, __, { cipher }) => {
    for (const card of cards) {
      const sealed = base64.encode(
        await seal(cipher, sealFor("push", noteId, pair), jsonToBytes(card)),
      );
      if (sealed.length <= MAX_PUSH_SEALED_LENGTH) return { card, sealed };
    }
    throw new Error("No card fits in a push");
  };
}
