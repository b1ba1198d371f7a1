import type { Bytes } from "@/domain/bytes";
import type { Day } from "@/domain/calendar";
import { pack } from "@/domain/envelope";
import { hasLeft, type OutboxEntry, quietEntry } from "@/domain/notes/delivery";
import { type Stroke, STROKES, trimmed } from "@/domain/notes/drawing";
import {
  isInThread,
  type Note,
  type NoteContent,
  noteFile,
  type NoteRef,
  tombstoneOf,
} from "@/domain/notes/note";
import { noteTextRule, photoCaptionRule } from "@/domain/notes/rules";
import { isNote, isNoteFile } from "@/domain/notes/validate";
import { Problem } from "@/domain/Problem";
import { SharingError } from "@/domain/sharing/SharingError";
import { validated } from "@/domain/validated";
import { msg } from "@/locales";

import { countMediaNotes } from "./freeMedia";
import { shrinkForNote } from "./photo";
import { type Pair, selectMediaNotesLeft, selectPair, selectPairThreads } from "./selectors";
import { selectOutbox } from "./slice";
import { openNotes } from "./thread";
import { syncRequested } from "../events";
import { selectToday } from "../phone/slice";
import type { PhotoDraft } from "../photos/intake";
import { selectDeviceRole, selectIsActiveDevice } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentStorage, nextStamp } from "../records/thunks";
import { digestOf } from "../sealing";
import type { Thunk } from "../types";
import { changeOutbox, updateEntries } from "./storage/outbox";
import { saveNotes } from "./storage/saveNotes";

export function sendText(written: string, opensOn: Day | null = null): Thunk {
  return asSender((pair) => async (dispatch) => {
    const text = validated(noteTextRule, written);
    await dispatch(send(pair, { kind: "text", text }, opensOn));
  });
}

export function sendDrawing(drawn: readonly Stroke[], opensOn: Day | null = null): Thunk {
  const { size, strokes } = trimmed(drawn);
  return asSender((pair) => send(pair, { kind: "drawing", size }, opensOn, pack(strokes, STROKES)));
}

export function sendPhoto(photo: PhotoDraft, opensOn: Day | null = null, written = ""): Thunk {
  return asSender((pair) => async (dispatch, _, { images }) => {
    const caption = validated(photoCaptionRule, written);
    const { size, jpeg } = await shrinkForNote(images, photo);
    await dispatch(send(pair, { kind: "photo", size, ...(caption && { caption }) }, opensOn, jpeg));
  });
}

export function sendTug(): Thunk {
  return asSender((pair) => send(pair, { kind: "tug" }, null));
}

export function setHeart(note: Note, on: boolean): Thunk {
  return amend(note, ({ self }) => (dispatch) => {
    for (const { stamp } of note.hearts ?? []) dispatch(stampSeen(stamp));
    const ref = dispatch(newRef());
    const hearted = { ...note, hearts: [{ by: self, stamp: ref.stamp, on }] };
    return dispatch(post(hearted, { ...ref, change: "heart", push: "silent" }));
  });
}

export function unsendNote(note: Note): Thunk {
  return amend(note, ({ self }) => async (dispatch, getState) => {
    if (note.author !== self) throw new Problem(msg("You can unsend only your own notes."));
    // Only an alert is sure to reach a closed phone, where it takes the place of the note's own.
    const own = selectOutbox(getState())[note.id];
    const hadAlert = !note.opensOn && (!own?.push || own.wasPushed === true || hasLeft(own));
    const entry = {
      ...dispatch(newRef()),
      change: "unsend",
      push: hadAlert ? "alert" : "silent",
    } as const;
    await dispatch(saveNotes(dispatch(currentStorage()), [tombstoneOf(note)]));
    await dispatch(post(tombstoneOf(note), entry));
  });
}

export function retryNote(id: string): Thunk {
  return async (dispatch) => {
    await dispatch(updateEntries(dispatch(currentStorage()), [id], { failures: 0 }));
    dispatch(syncRequested());
  };
}

/** One at a time, so that notes keep the order of their taps and a free one is never spent twice. */
function asSender(job: (pair: Pair) => Thunk): Thunk {
  return (dispatch, getState, { cloud, runExclusive }) => {
    const pair = selectPair(getState());
    return runExclusive("send", async () => {
      await dispatch(openNotes());
      if (!pair || pair.sharedId !== selectPair(getState())?.sharedId) {
        throw new Problem(msg("You're not sharing with a partner, so this has nowhere to go."));
      }
      if (!selectIsActiveDevice(getState())) {
        const isGone = selectDeviceRole(getState())?.role === "copy_gone";
        throw new SharingError(isGone ? "copy_gone" : "replaced", cloud.name);
      }
      await dispatch(job(pair));
    });
  };
}

function amend(note: Note, job: (pair: Pair) => Thunk): Thunk {
  return asSender((pair) => (dispatch, getState) => {
    const threads = selectPairThreads(getState());
    if (threads && isInThread(threads.outgoing, note)) return dispatch(job(pair));
    throw new Problem(msg("This note is from before you two shared, so it can't be changed."));
  });
}

function send(pair: Pair, content: NoteContent, opensOn: Day | null, file?: Bytes): Thunk {
  return async (dispatch, getState, { cipher, clock }) => {
    const note: Note = {
      ...dispatch(newRef()),
      ...content,
      ...(opensOn && opensOn > selectToday(getState()) && { opensOn }),
      author: pair.self,
      recipient: pair.partner,
      sentAt: clock.now(),
      ...(file && { digest: await digestOf(cipher, file) }),
    };
    if (!isNote(note) || (file && !isNoteFile(note, file)))
      throw new Error("The note is malformed");

    const name = noteFile(note);
    if (name && file) {
      if (selectMediaNotesLeft(getState()) === 0) {
        throw new Problem(
          msg("Your free drawings and photos are used up. With Plus there's no limit."),
        );
      }
      await dispatch(currentStorage()).files.write(name, file);
    }
    await dispatch(post(note, { push: note.opensOn ? "silent" : "alert" }));
    if (file) await dispatch(countMediaNotes([note.id]));
  };
}

/** Stores a note as it now stands, with the outbox entry that sends it by relay or push. */
function post(note: Note, fields: Partial<OutboxEntry>): Thunk {
  return async (dispatch, getState) => {
    const entry = {
      ...quietEntry({ note, partner: selectPair(getState())?.partner ?? "" }),
      ...fields,
    };
    const cancelled = entry.change === "unsend" && { [note.id]: null };
    await dispatch(
      changeOutbox(dispatch(currentStorage()), () => ({ ...cancelled, [entry.id]: entry }), note),
    );
    dispatch(syncRequested());
  };
}

function newRef(): Thunk<NoteRef> {
  return (dispatch, _, { random }) => ({ id: random.uuid(), stamp: dispatch(nextStamp()) });
}
