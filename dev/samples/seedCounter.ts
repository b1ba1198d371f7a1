import { base64 } from "@scure/base";

import { dayAt, plusDays } from "@/domain/calendar";
import { type Note, noteFile } from "@/domain/notes/note";
import { type Counter, type Fields, ONLY, type WidgetConfig } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { startCounter } from "@/store/lifecycle/counters";
import { selectSubjectFinder } from "@/store/memories/selectors";
import { saveMemory } from "@/store/memories/thunks";
import { shrinkForNote } from "@/store/notes/photo";
import { addMissingNotes } from "@/store/notes/storage/archive";
import { leaveStep } from "@/store/onboarding/thunks";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";
import { selectMemberId } from "@/store/records/selectors";
import { currentStorage, saveChanges } from "@/store/records/thunks";
import type { Thunk } from "@/store/types";

import { ownDate } from "./dates";
import { PICTURE_SIZE, samplePicture } from "./pictures";
import { sampleNotes } from "./sampleNotes";

type SeedDate = Pick<Fields<"dates">, "title" | "date"> & Partial<Fields<"dates">>;

interface SeedMemory {
  occasionKey: string;
  text: string;
  /** Which sample picture. */
  picture?: number;
}

/** A ready-made counter, on a phone that is past onboarding. */
export interface Seed extends Partial<Counter> {
  /** Days together, for a seed with no `startDate`; 99 if left out. */
  days?: number;
  /** How many sample pictures, or which. */
  photos?: number | number[];
  dates?: SeedDate[];
  memories?: SeedMemory[];
  widget?: Partial<WidgetConfig>;
  /** How many notes were traded with a partner of before. */
  notes?: number;
  /** How many of those, the newest, are photos. */
  photoNotes?: number;
}

export function seedCounter(seed: Seed): Thunk {
  const {
    days = 99,
    photos = 0,
    dates = [],
    memories,
    notes,
    photoNotes = 0,
    widget,
    ...rest
  } = seed;
  return async (dispatch, getState, { clock, random }) => {
    const createdAt = clock.now();
    const startDate = plusDays(dayAt(createdAt, clock.timeZone()), -days);
    await dispatch(leaveStep("notifications"));
    await dispatch(startCounter({ startDate, ...rest }));

    const pictures = typeof photos === "number" ? [...Array(photos).keys()] : photos;
    const stored = pictures.map((picture, order) => dispatch(storePicture(picture, order)));
    const ownDates = dates.map((date) => ownDate({ id: random.uuid(), createdAt, ...date }));
    await dispatch(
      saveChanges({
        photos: Object.fromEntries(await Promise.all(stored)),
        dates: Object.fromEntries(ownDates.map(({ id, ...fields }) => [id, fields])),
        widget: widget ? { [ONLY]: widget } : {},
      }),
    );
    if (memories) await dispatch(seedMemories(memories));
    if (!notes) return;
    const traded = sampleNotes(notes, [selectMemberId(getState()), random.uuid()], createdAt);
    const pictured = photoNotes > 0 ? await dispatch(asPhotoNotes(traded.splice(-photoNotes))) : [];
    await dispatch(addMissingNotes([...traded, ...pictured]));
  };
}

function asPhotoNotes(notes: Note[]): Thunk<Promise<Note[]>> {
  return async (dispatch, _, { images }) => {
    const draft = await dispatch(preparePhoto({ uri: samplePicture(0).uri, fileName: null }));
    const { size, jpeg } = await shrinkForNote(images, draft);
    const photos = notes.map(({ text: _, ...note }): Note => ({ ...note, kind: "photo", size }));
    for (const note of photos)
      await dispatch(currentStorage()).files.write(noteFile(note) ?? "", jpeg);
    return photos;
  };
}

function seedMemories(seeds: SeedMemory[]): Thunk {
  return async (dispatch, getState, { images }) => {
    const drafts = new Map<number | undefined, PhotoDraft>();
    for (const { occasionKey, text, picture } of seeds) {
      const subject = selectSubjectFinder(getState())(occasionKey);
      if (!subject) throw new Error(`This couple has no occasion ${occasionKey}`);
      if (picture !== undefined && !drafts.has(picture)) {
        const { uri, focus } = samplePicture(picture);
        const jpeg = await images.render(uri, { size: PICTURE_SIZE, quality: 0.9 });
        drafts.set(picture, { ...PICTURE_SIZE, uri, focus, jpeg });
      }
      await dispatch(saveMemory(subject, { text, photo: drafts.get(picture) ?? null }, null));
    }
  };
}

function storePicture(picture: number, order: number): Thunk<Promise<[string, Fields<"photos">]>> {
  return async (dispatch, getState, { clock, images, random }) => {
    const id = random.uuid();
    const { uri, focus } = samplePicture(picture);
    const jpeg = await images.render(uri, { size: PICTURE_SIZE, quality: 0.9 });
    await dispatch(currentStorage()).files.write(photoFile(id), jpeg);
    const addedBy = selectMemberId(getState());
    const key = base64.encode(random.bytes(32));
    return [id, { ...PICTURE_SIZE, addedBy, order, focus, key, createdAt: clock.now() }];
  };
}
