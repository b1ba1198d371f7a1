import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";

import { isOpen, isShown, type Note, type NoteRef } from "@/domain/notes/note";
import { isNoteRef } from "@/domain/notes/validate";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { selectNoteNow } from "@/store/notes/selectors";
import { selectNotesRevision } from "@/store/notes/slice";
import { findNote } from "@/store/notes/storage/saveNotes";
import { selectToday } from "@/store/phone/slice";
import { selectMemberId, selectStorageId } from "@/store/records/selectors";
import { currentStorage } from "@/store/records/thunks";

/** The note that the screen's address names. A link can carry anything. */
export function useNoteParam(): NoteRef | null {
  const { note: id, stamp } = useLocalSearchParams();
  return useMemo(() => {
    const ref = { id, stamp };
    return isNoteRef(ref) ? ref : null;
  }, [id, stamp]);
}

/** A note of any age as it now stands: undefined while it is read, null if it is gone or sealed. */
export function useNote(ref: NoteRef | null): Note | null | undefined {
  const dispatch = useAppDispatch();
  const recent = useAppSelector((state) => ref && selectNoteNow(state, ref.id));
  const revision = useAppSelector(selectNotesRevision);
  const storageId = useAppSelector(selectStorageId);
  const self = useAppSelector(selectMemberId);
  const today = useAppSelector(selectToday);
  const [stored, setStored] = useState<{ id: string; note: Note | undefined }>();
  const { run } = useCommand();

  useEffect(() => {
    if (!ref || !storageId) return;
    const finding = findNote(dispatch(currentStorage()), ref);
    run(finding, msg("That note couldn't be read. Try again."), (note) =>
      setStored({ id: ref.id, note }),
    );
  }, [dispatch, run, ref, revision, storageId]);

  if (!ref) return null;
  if (!recent && stored?.id !== ref.id) return undefined;
  const note = recent ?? stored?.note;
  return note && isShown(note) && (note.author === self || isOpen(note, today)) ? note : null;
}
