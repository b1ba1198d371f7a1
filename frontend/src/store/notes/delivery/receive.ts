import { millisecondsInWeek } from "date-fns/constants";

import { instantAt } from "@/domain/calendar";
import { isInThread, isShown, type Note, type Thread } from "@/domain/notes/note";
import { ANNOUNCEMENTS, previewOf } from "@/domain/notes/words";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { translator } from "@/locales";

import { selectIsOnScreen, selectLocale, selectTimeZone } from "../../phone/slice";
import { selectPreferences, selectStorageId } from "../../records/selectors";
import { selectPairing } from "../../sharing/selectors";
import type { CounterStorage } from "../../storage/CounterStorage";
import type { Thunk } from "../../types";
import { selectPartnerName } from "../selectors";
import { notesChanged } from "../slice";
import { saveNotes } from "../storage/saveNotes";
import { OPENING_MINUTE } from "../widget/alerts";

/** Merges notes from the partner, by whichever way they came. Any outside the thread are passed over. */
export function receiveNotes(
  storage: CounterStorage,
  thread: Thread,
  notes: readonly Note[],
): Thunk {
  return async (dispatch, getState, { clock, notifications, widgets }) => {
    const { added, unsent } = await dispatch(
      saveNotes(
        storage,
        notes.filter((note) => isInThread(thread, note)),
      ),
    );
    const pairing = selectPairing(getState());
    if (storage.id !== selectStorageId(getState())) return;

    // A thread that is brought back whole is no news.
    const isNews = ({ author, stamp }: Note): boolean =>
      author === thread.partner && stamp >= (pairing ?? thread).since;
    for (const { id } of unsent.filter(isNews)) {
      // The mark outlasts the note's file, so that a late push can't bring the note back.
      if (pairing)
        await widgets.files.write(`${WIDGET_FOLDERS.unsentNotes}/${id}`, new Uint8Array());
      await notifications.dismiss(id);
    }
    for (const note of pairing ? added.filter(isShown).filter(isNews) : []) {
      if (note.sentAt > clock.now() - millisecondsInWeek) await dispatch(announce(note));
    }
  };
}

function announce(note: Note): Thunk {
  return async (dispatch, getState, { clock, notifications, push }) => {
    if (note.kind === "tug") dispatch(notesChanged({ tug: note }));
    const state = getState();
    if (selectIsOnScreen(state)) return;
    // A dated note's alert is scheduled, unless it comes too late. An iPhone shows any other from its push.
    const hasOtherAlert = note.opensOn
      ? clock.now() < instantAt(note.opensOn, OPENING_MINUTE, selectTimeZone(state))
      : (await push.status()) !== "unsupported";
    if (hasOtherAlert) return;

    const t = translator(selectLocale(state));
    const { hideNoteText } = selectPreferences(state);
    await notifications.show({
      id: note.id,
      title: selectPartnerName(state),
      body: hideNoteText ? t(ANNOUNCEMENTS[note.kind]) : previewOf(note, t),
      route: "/notes",
    });
  };
}
