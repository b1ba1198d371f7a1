import type { Bytes } from "@/domain/bytes";
import { messageFromBytes } from "@/domain/notes/message";
import { type Heart, isOpen, type Note, noteFile, type NoteRef } from "@/domain/notes/note";
import { ANNOUNCEMENTS, previewOf } from "@/domain/notes/words";

import { selectIsOnScreen, selectToday } from "../phone/slice";
import { selectPreferences } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { unseal } from "../sealing";
import { hasSeatMoved } from "../sync/seat";
import { syncRequested } from "../sync/slice";
import type { Thunk } from "../types";
import { markDelivered } from "./outbox";
import { type Pair, selectPair, selectPartnerName, selectThread } from "./selectors";
import { notesChanged, selectOutbox } from "./slice";
import { markUnsentOnWidget, refreshNotesWidget } from "./widget";
import { relaySeal } from "./wire";
import { withNotebook } from "./withNotebook";

export function receiveByRelay(noteId: string, sealed: Bytes): Thunk {
  return async (dispatch, getState, { cipher, relay, inTurn }) => {
    const saved = await inTurn("relay-in", async () => {
      const pair = selectPair(getState());
      if (!pair) return false;
      const bytes = await unseal(cipher, relaySeal(pair, pair.partner, noteId), sealed);
      return (await dispatch(receive(bytes, pair))).saved;
    });
    // A replaced phone stays in the room until it syncs. Its receipt would keep the note from the new one.
    const answer = async (): Promise<void> => {
      if (saved && !(await dispatch(hasSeatMoved()))) relay.send({ type: "note:received", noteId });
    };
    await Promise.all([dispatch(refreshNotesWidget()), answer()]);
    dispatch(syncRequested());
  };
}

/** A receipt for a note that is on no page in view is left to the cloud, which also names its page. */
export function receiptByRelay(noteId: string): Thunk {
  return async (dispatch, getState) => {
    const message =
      selectOutbox(getState())[noteId]?.message ??
      selectThread(getState()).findLast(({ id }) => id === noteId);
    if (!message) return;
    await dispatch(markDelivered(message));
    dispatch(syncRequested());
  };
}

/** Takes a message from the partner, however often it comes. Only a heart without its note is not saved. */
export function receive(
  bytes: Bytes,
  { self, partner }: Pair,
): Thunk<Promise<{ message: NoteRef; saved: boolean }>> {
  return async (dispatch) => {
    const { message, file } = messageFromBytes(bytes, partner);
    dispatch(stampSeen(message.stamp));
    if (message.type === "heart") {
      return { message, saved: await dispatch(saveHeart(message.on, message.heart)) };
    }
    const note: Note = {
      ...message.note,
      recipient: self,
      progress: "delivered",
      hearts: undefined,
    };
    const isNew = await dispatch(saveNote(note, file));
    if (note.kind === "unsent") await dispatch(takeBack(note));
    else if (isNew) await dispatch(announce(note));
    return { message, saved: true };
  };
}

function saveNote(note: Note, file: Bytes): Thunk<Promise<boolean>> {
  return withNotebook(async (notebook) => {
    const { files } = notebook.shelf;
    const name = noteFile(note);
    if (name && !(await files.uri(name))) await files.write(name, file);
    return (await notebook.save([note])).length > 0;
  });
}

function saveHeart(on: NoteRef, heart: Heart): Thunk<Promise<boolean>> {
  return withNotebook(async (notebook) => {
    const note = await notebook.find(on);
    if (note) await notebook.save([{ ...note, hearts: [heart] }]);
    return note !== undefined;
  });
}

function takeBack({ id }: Note): Thunk {
  return async (dispatch, _, { notifications }) => {
    await dispatch(markUnsentOnWidget(id));
    await notifications.dismiss(id);
  };
}

function announce(note: Note): Thunk {
  return async (dispatch, getState, { notifications, push }) => {
    if (!selectPair(getState())) return;
    if (note.kind === "tug") dispatch(notesChanged({ tug: note }));
    const state = getState();
    if (selectIsOnScreen(state) || !isOpen(note, selectToday(state))) return;
    // Where there is push, the sender's has raised the alert.
    if ((await push.status()) !== "unsupported") return;
    const body = selectPreferences(state).hideNoteText ? ANNOUNCEMENTS[note.kind] : previewOf(note);
    await notifications.show({
      id: note.id,
      title: selectPartnerName(state),
      body,
      route: "/notes",
    });
  };
}
