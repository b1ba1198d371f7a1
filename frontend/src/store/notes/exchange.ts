import { pack, unpack } from "@/domain/envelope";
import { hasFailed, type Parcel } from "@/domain/notes/delivery";
import type { NoteRef } from "@/domain/notes/note";
import { isNoteRef } from "@/domain/notes/validate";
import { CloudError } from "@/services/CloudStore";

import { selectIsInRoom } from "../relay/slice";
import type { CloudFolder } from "../sync/CloudFolder";
import { eachDespiteFailure } from "../sync/eachDespiteFailure";
import type { Thunk } from "../types";
import { receive } from "./inbox";
import { markDelivered, markInCloud } from "./outbox";
import { pushParcel } from "./push";
import { type Pair, selectPair, selectParcels } from "./selectors";
import { selectOutbox } from "./slice";
import { openNotes } from "./thread";
import { refreshNotesWidget } from "./widget";
import { parcelBytes } from "./wire";

const NOTE = "note_";
const RECEIPT = "note-receipt_";
/** These items never change, but one with an edition is remembered and so never read back. */
const EDITION = "1";

/**
 * Trades notes and receipts with the partner. A receipt answers a note's item, the sender then
 * removes the note, and the receiver the receipt, so the shared space empties itself.
 */
export function exchangeNotes(shared: CloudFolder): Thunk {
  return async (dispatch, getState) => {
    const pair = selectPair(getState());
    if (!pair) return;
    await dispatch(openNotes());
    await eachDespiteFailure(
      () => dispatch(takeReceipts(shared)),
      () => dispatch(publishOutbox(shared, pair)),
      () => dispatch(takeNotes(shared, pair)),
      () => removeSpentReceipts(shared),
    );
  };
}

/** The stamp comes first, so that items are taken in the order they were written. */
function itemName(prefix: string, { stamp, id }: NoteRef): string {
  return `${prefix}${stamp}_${id}`;
}

function takeReceipts(shared: CloudFolder): Thunk {
  return (dispatch) =>
    shared.takeChanged(RECEIPT, async (bytes, { fromPartner }) => {
      if (!fromPartner) return;
      const message = unpack(bytes, isNoteRef);
      await dispatch(markDelivered(message));
      await shared.remove(itemName(NOTE, message));
    });
}

function publishOutbox(shared: CloudFolder, { sharedId }: Pair): Thunk {
  return async (dispatch, getState) => {
    let full: CloudError | undefined;
    let pushesGo = true;
    for (const parcel of selectParcels(getState())) {
      if (parcel.inCloud || selectOutbox(getState())[parcel.message.id]?.sharedId !== sharedId)
        continue;
      try {
        await dispatch(publishParcel(shared, parcel));
      } catch (error) {
        // A photo that doesn't fit holds no text back.
        if (!(error instanceof CloudError && error.failure === "full")) throw error;
        full = error;
        continue;
      }
      const hasNoTrip = !selectIsInRoom(getState()) || hasFailed(parcel);
      if (hasNoTrip && pushesGo) pushesGo = await dispatch(pushParcel(parcel.message.id));
    }
    if (full) throw full;
  };
}

function publishParcel(shared: CloudFolder, parcel: Parcel): Thunk {
  return async (dispatch) => {
    const { message } = parcel;
    if (message.type === "note" && message.note.kind === "unsent") {
      await shared.remove(itemName(NOTE, message.note));
    }
    const bytes = await dispatch(parcelBytes(parcel));
    if (!bytes) return;
    await shared.publish(itemName(NOTE, message), EDITION, async () => bytes);
    await dispatch(markInCloud(parcel));
  };
}

export function takeNotes(shared: CloudFolder, pair: Pair): Thunk {
  return async (dispatch) => {
    let tookAny = false;
    try {
      await shared.takeChanged(NOTE, async (bytes, { fromPartner }) => {
        if (!fromPartner) return;
        const { id, stamp } = (await dispatch(receive(bytes, pair))).message;
        tookAny = true;
        await shared.publish(itemName(RECEIPT, { id, stamp }), EDITION, async () =>
          pack({ id, stamp }),
        );
      });
    } finally {
      if (tookAny) await dispatch(refreshNotesWidget());
    }
  };
}

async function removeSpentReceipts(shared: CloudFolder): Promise<void> {
  const needed = new Set(shared.items(NOTE).map(({ name }) => name.replace(NOTE, RECEIPT)));
  for (const { name, fromPartner } of shared.items(RECEIPT)) {
    if (!fromPartner && !needed.has(name)) await shared.remove(name);
  }
}
