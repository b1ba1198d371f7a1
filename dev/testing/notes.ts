import { onTestFinished, vi } from "vitest";

import type { NoteState } from "@/domain/notes/delivery";
import type { Stroke } from "@/domain/notes/drawing";
import type { Note } from "@/domain/notes/note";
import { fillSlots } from "@/domain/widget/slots";
import { selectNoteState } from "@/store/notes/selectors";
import { readArchivedNotes } from "@/store/notes/storage/archive";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";
import { readNotesFace } from "@/store/widgets/readFaces";

import { createWorld } from ".";
import { plainPhoto, toDataUri } from "./images";
import { pairedPhones } from "./pair";
import type { TestPhone } from "./TestPhone";
import type { World } from "./World";
import type { PhoneOptions } from "../phone/PhoneOptions";

interface Couple {
  world: World;
  alex: TestPhone;
  sam: TestPhone;
  /** Lets the app's timers run for this long. */
  wait: (seconds: number) => Promise<void>;
}

export const SQUIGGLE: Stroke[] = [
  {
    ink: "red",
    nib: "medium",
    points: [0, 1, 2, 3].map((n) => [200 + n * 150, 300 + (n % 2) * 200]),
  },
];

/** Two paired phones with notifications on, whose timers run only when told to. */
export async function createCouple(alexs?: PhoneOptions, sams?: PhoneOptions): Promise<Couple> {
  const world = await createWorld({ server: true });
  const granted = { notifications: "granted" } as const;
  const phones = await pairedPhones(world, { ...granted, ...alexs }, { ...granted, ...sams });
  vi.useFakeTimers({ toFake: ["setTimeout", "Date"] });
  onTestFinished(() => void vi.useRealTimers());

  async function wait(seconds: number): Promise<void> {
    await world.settle();
    for (let passed = 0; passed < seconds; passed += 1) {
      vi.advanceTimersByTime(1000);
      await world.settle();
    }
  }
  return { world, ...phones, wait };
}

export async function pickedPhoto(phone: TestPhone, jpeg?: Buffer): Promise<PhotoDraft> {
  const uri = toDataUri(jpeg ?? (await plainPhoto()));
  return phone.dispatch(preparePhoto({ uri, fileName: "us.jpg" }));
}

/** Every note in the phone's storage, oldest first. */
export async function storedNotes(phone: TestPhone): Promise<Note[]> {
  const all: Note[] = [];
  await phone.dispatch(readArchivedNotes(({ notes }) => void all.push(...notes)));
  return all;
}

export async function wordsOn(phone: TestPhone): Promise<string[]> {
  return (await storedNotes(phone)).map(({ text, kind }) => text ?? kind);
}

export async function statesOn(phone: TestPhone): Promise<NoteState[]> {
  const notes = await storedNotes(phone);
  return notes.map((note) => selectNoteState(phone.store.getState(), note));
}

/** What a screen reader says of the Notes widget, but for the note's age. It needs no running app. */
export async function notesWidget(phone: TestPhone): Promise<string> {
  const { scene, slots } = await readNotesFace(phone.widgetFiles, phone.today(), "small");
  return fillSlots(scene.label, { ...slots, spokenAge: "" });
}

/** All that the phone keeps, as text. */
export function everythingOn({ hardware }: TestPhone): string {
  const files = [...hardware.files.values(), ...hardware.widgetFiles.values()];
  return [...hardware.values.values(), Buffer.concat(files).toString()].join();
}
