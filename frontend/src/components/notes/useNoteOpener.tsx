import { router } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";

import { hasFile, type Note } from "@/domain/notes/note";
import { pictureRoute } from "@/domain/notes/routes";

import { NoteSheet } from "./NoteSheet";

/** A picture opens full screen, and a text in `sheet`, which the caller mounts. */
export function useNoteOpener(): { open: (note: Note) => void; sheet: ReactNode } {
  const [shown, setShown] = useState<{ note: Note; visible: boolean } | null>(null);
  const open = useCallback((note: Note) => {
    if (hasFile(note.kind)) router.navigate(pictureRoute(note));
    else setShown({ note, visible: true });
  }, []);

  const sheet = shown && (
    <NoteSheet {...shown} onClose={() => setShown({ ...shown, visible: false })} />
  );
  return { open, sheet };
}
