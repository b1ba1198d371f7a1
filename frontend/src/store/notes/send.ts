import type { Bytes } from "@/domain/bytes";
import type { Day } from "@/domain/calendar";
import { pack } from "@/domain/envelope";
import { type Stroke, trimmed } from "@/domain/notes/drawing";
import type { Message } from "@/domain/notes/message";
import {
  involves,
  type Note,
  type NoteContent,
  noteFile,
  type NoteRef,
  tombstoneOf,
} from "@/domain/notes/note";
import { noteTextRule } from "@/domain/notes/rules";
import { isNote, isNoteFile } from "@/domain/notes/validate";
import { Problem } from "@/domain/Problem";

import { selectToday } from "../phone/slice";
import type { PhotoDraft } from "../photos/intake";
import { stampSeen } from "../records/slice";
import { currentShelf, nextStamp } from "../records/thunks";
import { selectHasSeat } from "../sync/slice";
import type { Thunk } from "../types";
import { dropParcel, post } from "./outbox";
import { shrinkForNote } from "./photo";
import { type Pair, selectMediaNotesLeft, selectPair } from "./selectors";
import { selectOutbox } from "./slice";
import { openNotes } from "./thread";

export function sendText(written: string, opensOn: Day | null = null): Thunk {
  return asSender((pair) => async (dispatch) => {
    const text = await noteTextRule.validate(written).catch(({ message }: Error) => {
      // Yup's own error holds the text, which must stay out of logs.
      throw new Problem(message);
    });
    await dispatch(send(pair, { kind: "text", text }, opensOn));
  });
}

export function sendDrawing(drawn: readonly Stroke[], opensOn: Day | null = null): Thunk {
  const { size, strokes } = trimmed(drawn);
  return asSender((pair) => send(pair, { kind: "drawing", size }, opensOn, pack(strokes)));
}

export function sendPhoto(photo: PhotoDraft, opensOn: Day | null = null): Thunk {
  return asSender((pair) => async (dispatch, _, { images }) => {
    const { size, jpeg } = await shrinkForNote(images, photo);
    await dispatch(send(pair, { kind: "photo", size }, opensOn, jpeg));
  });
}

export function sendTug(): Thunk {
  return asSender((pair) => send(pair, { kind: "tug" }, null));
}

export function setHeart(note: Note, on: boolean): Thunk {
  return amend(note, ({ self, sharedId }) => (dispatch) => {
    for (const { stamp } of note.hearts ?? []) dispatch(stampSeen(stamp));
    const ref = dispatch(newRef());
    const heart = { by: self, stamp: ref.stamp, on };
    const message: Message = {
      ...ref,
      type: "heart",
      on: { id: note.id, stamp: note.stamp },
      heart,
    };
    return dispatch(post({ ...note, hearts: [heart] }, { message, sharedId, alerts: false }));
  });
}

export function unsendNote(note: Note): Thunk {
  return amend(note, ({ self, sharedId }) => async (dispatch, getState) => {
    if (note.author !== self) throw new Problem("You can unsend only your own notes.");
    const tombstone = tombstoneOf(note);
    const message: Message = { ...dispatch(newRef()), type: "note", note: tombstone };
    // Only an alert is sure to reach a closed phone, where it takes the place of the note's own.
    const alerts = !note.opensOn && !selectOutbox(getState())[note.id]?.alerts;
    await dispatch(post(tombstone, { message, sharedId, alerts }));
    await dispatch(dropParcel(note.id));
  });
}

/** One at a time, so that notes keep the order of their taps and a free one is never spent twice. */
function asSender(job: (pair: Pair) => Thunk): Thunk {
  return (dispatch, getState, { inTurn }) => {
    const pair = selectPair(getState());
    return inTurn("compose", async () => {
      await dispatch(openNotes());
      if (!pair || pair.sharedId !== selectPair(getState())?.sharedId) {
        throw new Problem("You're not sharing with a partner, so this has nowhere to go.");
      }
      if (!selectHasSeat(getState())) {
        throw new Problem("SinceWe has moved to your other phone. Send notes from there.");
      }
      await dispatch(job(pair));
    });
  };
}

function amend(note: Note, job: (pair: Pair) => Thunk): Thunk {
  return asSender((pair) => {
    if (involves(note, pair.partner)) return job(pair);
    throw new Problem("This note is from before you two shared, so it can't be changed.");
  });
}

function send(pair: Pair, content: NoteContent, opensOn: Day | null, file?: Bytes): Thunk {
  return async (dispatch, getState, { clock }) => {
    const note: Note = {
      ...dispatch(newRef()),
      ...content,
      ...(opensOn && opensOn > selectToday(getState()) && { opensOn }),
      author: pair.self,
      recipient: pair.partner,
      sentAt: clock.now(),
      progress: "sending",
    };
    if (!isNote(note) || (file && !isNoteFile(note, file)))
      throw new Error("The note is malformed");

    const name = noteFile(note);
    if (name && file) {
      if (selectMediaNotesLeft(getState()) === 0) {
        throw new Problem("Your free drawings and photos are used up. With Plus there's no limit.");
      }
      await dispatch(currentShelf()).files.write(name, file);
    }
    const message: Message = { id: note.id, stamp: note.stamp, type: "note", note };
    await dispatch(post(note, { message, sharedId: pair.sharedId, alerts: !note.opensOn }));
  };
}

function newRef(): Thunk<NoteRef> {
  return (dispatch, _, { random }) => ({ id: random.uuid(), stamp: dispatch(nextStamp()) });
}
