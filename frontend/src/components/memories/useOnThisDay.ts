import { useEffect, useState } from "react";

import { recall } from "@/domain/memories/onThisDay";
import { involves } from "@/domain/notes/note";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import type { Message } from "@/locales";
import {
  findRecalledNotes,
  type RecalledMemory,
  type RecalledNote,
  selectRecalledMemories,
} from "@/store/memories/onThisDay";
import { selectPair } from "@/store/notes/selectors";
import { selectNotesRevision } from "@/store/notes/slice";
import { selectToday } from "@/store/phone/slice";

export function useOnThisDay(): ((RecalledMemory | RecalledNote) & { when: Message }) | null {
  const dispatch = useAppDispatch();
  const { lifecycle, log } = useServices();
  const memories = useAppSelector(selectRecalledMemories);
  const today = useAppSelector(selectToday);
  const partner = useAppSelector((state) => selectPair(state)?.partner ?? null);
  const revision = useAppSelector(selectNotesRevision);
  const [found, setFound] = useState<RecalledNote[]>([]);

  useEffect(() => {
    let wanted = true;
    lifecycle
      .whenIdle()
      .then(() => (wanted ? dispatch(findRecalledNotes()) : []))
      .then((notes) => wanted && setFound(notes))
      .catch((error: unknown) => log.error("Earlier notes couldn't be read", error));
    return () => {
      wanted = false;
    };
  }, [dispatch, lifecycle, log, today, partner, revision]);

  const notes = found.filter(({ note }) => involves(note, partner));
  return recall([...memories, ...notes], today);
}
