import type { MemorySubject } from "@/domain/memories/memoryDays";
import { memoryTextRule } from "@/domain/memories/memoryForm";
import { titleOfMilestoneKey } from "@/domain/milestones/builtIn";
import { Problem } from "@/domain/Problem";
import type { Changes } from "@/domain/records/changes";
import type { Memory, MemoryPhoto } from "@/domain/records/model";
import { validated } from "@/domain/validated";
import { msg } from "@/locales";

import { type PhotoDraft, writePhoto } from "../photos/intake";
import { selectMemberId, selectMemories } from "../records/selectors";
import { saveChanges } from "../records/thunks";
import type { State, Thunk } from "../types";

export interface MemoryForm {
  text: string;
  /** The photo that the memory has, or a newly picked one. */
  photo: MemoryPhoto | PhotoDraft | null;
}

/** An edit saves a new memory in the place of `old`, since a memory's record never changes. */
export function saveMemory(subject: MemorySubject, form: MemoryForm, old: Memory | null): Thunk {
  return async (dispatch, getState, { clock, random }) => {
    const { photo } = form;
    const { text } = validated(memoryTextRule(photo !== null), { text: form.text });
    const draft = photo && "jpeg" in photo ? photo : null;
    const photoId = photo && ("id" in photo ? photo.id : random.uuid());
    if (old?.text === text && old.photoId === photoId) return;
    const added = draft && photoId && { [photoId]: await dispatch(writePhoto(photoId, draft)) };
    const { occasionKey, day } = subject;
    // Nothing translated is shared: each phone names a milestone from its key.
    const title = titleOfMilestoneKey(occasionKey, "en") ?? subject.title;
    const addedBy = selectMemberId(getState());
    const memory = { occasionKey, title, day, text, photoId, addedBy, createdAt: clock.now() };
    const removed = old ? removalOf(getState(), old, photoId) : {};
    await dispatch(
      saveChanges({
        memoryPhotos: { ...added, ...removed.memoryPhotos },
        memories: { [random.uuid()]: memory, ...removed.memories },
      }),
    );
  };
}

export function deleteMemory(memory: Memory): Thunk {
  return async (dispatch, getState) => dispatch(saveChanges(removalOf(getState(), memory, null)));
}

function removalOf(state: State, memory: Memory, keptPhotoId: string | null): Changes {
  const { id, photoId, addedBy } = memory;
  if (addedBy !== selectMemberId(state))
    throw new Problem(msg("Only its writer can change a memory."));
  // Edits on an old phone and a new one can leave two memories with one photo.
  const isStillUsed =
    photoId === keptPhotoId ||
    selectMemories(state).some((other) => other.id !== id && other.photoId === photoId);
  const memoryPhotos = photoId && !isStillUsed ? { [photoId]: null } : {};
  return { memories: { [id]: null }, memoryPhotos };
}
