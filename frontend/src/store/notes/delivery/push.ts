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
import { notesChanged, selectOutbox } from "../slice";
import { noteOfEntry, updateEntries } from "../storage/outbox";

/** From the invite on, so that a joiner's first note reaches an inviter whose app is closed. */
export const selectTakesPushes = (state: State): boolean =>
  selectChannel(state) !== null && selectIsActiveDevice(state);

/** Tells the partner this phone's token or, with no partner, makes the one that an ex holds useless. */
export function publishPushToken(): Thunk {
  return (dispatch, getState, { push, coalesce }) =>
    coalesce("push-token", async () => {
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
    if (!entry.push || !pair || !token) return;
    const note = await dispatch(noteOfEntry(storage, entry));
    if (!note) return;
    const update = (change: Partial<OutboxEntry>): Promise<void> =>
      dispatch(updateEntries(storage, [entry.id], change));

    const file = entry.change === "note" && imageOfNote(note);
    const image = file ? await dispatch(offerImage(storage, file)) : null;
    const cards = cardsFor({ note, ...(image && { image }) }, selectSelf(getState()).nickname);
    // An iPhone's alert runs only the extension. Any other push runs the app, which needs no widget file.
    const alert = entry.push === "alert";
    const runsExtension = alert && device.platform === "ios";
    const appCards = cards.filter(({ widget }) => !widget);
    const { card, sealed } = await dispatch(
      sealLargest(runsExtension ? cards : appCards, note.id, pair),
    );

    // The extension can't fetch a file, and doesn't run with alerts off.
    const isEnough = runsExtension
      ? Boolean(card.widget ?? card.unsent) && !selectPartnerHearsNothing(getState())
      : Boolean(card.message) && !file;
    const forApp = isEnough ? null : await dispatch(sealLargest(appCards, note.id, pair));
    // The app must fetch a note that no push can hold, so it is woken once the cloud has it.
    const wakesLater = forApp && !forApp.card.message && !entry.publishedIn;
    if (wakesLater && !alert) return;
    const pushes = [{ alert, sealed }];
    if (runsExtension && forApp && !wakesLater) pushes.unshift({ alert: false, ...forApp });

    if (!entry.wasPushed) await update({ wasPushed: true });
    for (const { alert, sealed } of pushes) {
      if (pair !== selectPair(getState()) || !selectOutbox(getState())[entry.id]) return;
      const outcome = await push.notifyPartner({ token, alert, note: { noteId: note.id, sealed } });
      if (outcome === "unavailable") return;
      dispatch(notesChanged({ deadToken: outcome === "dead_token" ? token : null }));
      if (outcome === "dead_token") return update({ push: null });
    }
    // A silent push may never come, so only an alert that carries the whole change counts as sending it.
    const isForwarded = alert && (isEnough || image !== null);
    await update({ push: wakesLater ? "silent" : null, ...(isForwarded && { isForwarded }) });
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
