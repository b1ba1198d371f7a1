import { deleteMemory, saveMemory } from "@/store/memories/thunks";
import { sendPhoto, sendText, setHeart, unsendNote } from "@/store/notes/send";
import { keepPhoto } from "@/store/photos/intake";
import { selectCounter, selectMemberId } from "@/store/records/selectors";
import { editCounter, saveChanges } from "@/store/records/thunks";
import { selectChannel } from "@/store/sharing/selectors";
import type { Thunk } from "@/store/types";

import { CAPTIONED, markedPhoto, markOf, shownOn } from "./marks";
import type { Item, Person, Simulation } from "./Simulation";
import { ownDate } from "../samples/dates";
import type { TestPhone } from "../testing/TestPhone";

/** One thing that a person does, or that befalls them. `choice` settles its details. */
export type Step = (simulation: Simulation, person: Person, choice: number) => unknown;

export function pick<Option>(options: readonly Option[], choice: number): Option | undefined {
  return options[choice % options.length];
}

function write(
  kind: Item["kind"],
  command: (mark: string) => Thunk<Promise<unknown>>,
  phoneOf = (person: Person): TestPhone | null => person.phone,
): Step {
  return (simulation, author) => {
    const phone = phoneOf(author);
    if (!phone) return;
    return simulation.use(phone, async () => {
      if (!phone.select(selectCounter)) return;
      const couple = simulation.couples.get(phone.select(selectChannel)?.sharedId ?? "");
      const item: Item = {
        kind,
        author,
        mark: markOf(simulation.items.size),
        step: simulation.step,
        sharedId: simulation.sharedIdOf(phone),
        owners: new Set([author]),
        audience: new Set([author, ...(couple?.people ?? [])]),
        mayBeGone: true,
      };
      simulation.items.set(item.mark, item);
      await phone.dispatch(command(item.mark));
      // A replaced phone promises nothing, but what it does get across must reach both.
      item.mayBeGone = phone !== author.phone;
    });
  };
}

/** An app that dies midway may or may not have removed the item, but one that refuses has not. */
async function removing(item: Item, command: Promise<unknown>): Promise<void> {
  const { mayBeGone } = item;
  item.mayBeGone = true;
  await command.catch((error: unknown) => {
    item.mayBeGone = mayBeGone;
    throw error;
  });
}

function amend(kind: "heart" | "unsend"): Step {
  return (simulation, by, choice) =>
    simulation.use(by.phone, async () => {
      const note = pick((await shownOn(by.phone)).notes, choice);
      const item = simulation.items.get(note?.mark ?? "");
      if (!note || !item) return;
      if (kind === "unsend" && item.author !== by) return;
      const isCurrent = item.sharedId === simulation.sharedIdOf(by.phone);
      if (kind === "heart") await by.phone.dispatch(setHeart(note, true));
      else await removing(item, by.phone.dispatch(unsendNote(note)));
      if (isCurrent)
        simulation.amendments.push({ kind, by, mark: item.mark, step: simulation.step });
    });
}

function remove(table: "dates" | "photos"): Step {
  return (simulation, by, choice) =>
    simulation.use(by.phone, async () => {
      const shown = pick((await shownOn(by.phone))[table], choice);
      const item = simulation.items.get(shown?.mark ?? "");
      if (!shown || !item) return;
      const isCurrent = item.sharedId === simulation.sharedIdOf(by.phone);
      await removing(item, by.phone.dispatch(saveChanges({ [table]: { [shown.id]: null } })));
      if (isCurrent)
        simulation.amendments.push({ kind: "delete", by, mark: item.mark, step: simulation.step });
    });
}

function addDate(title: string): Thunk {
  return (dispatch, getState, { clock, random }) => {
    const date = { id: random.uuid(), title, date: "2030-05-01", createdAt: clock.now() };
    const { id, ...fields } = ownDate(date);
    return dispatch(
      saveChanges({ dates: { [id]: { ...fields, addedBy: selectMemberId(getState()) } } }),
    );
  };
}

function addMemory(mark: string): Thunk {
  const subject = { occasionKey: mark, title: "A day", day: "2020-05-01" };
  return saveMemory(subject, { text: mark, photo: markedPhoto(mark) }, null);
}

const forgetMemory: Step = (simulation, person, choice) =>
  simulation.use(person.phone, async () => {
    const memory = pick((await shownOn(person.phone)).memories, choice);
    const item = simulation.items.get(memory?.text ?? "");
    if (!item || memory?.addedBy !== person.phone.select(selectMemberId)) return;
    item.mayBeGone = true;
    await person.phone.dispatch(deleteMemory(memory));
  });

export const EVERYDAY_STEPS = {
  sendText: write("note", sendText),
  sendPhoto: write("note", (mark) => sendPhoto(markedPhoto(mark))),
  sendCaptionedPhoto: write("note", (mark) => sendPhoto(markedPhoto(mark + CAPTIONED), null, mark)),
  sendFromOldPhone: write("note", sendText, ({ oldPhone }) => oldPhone),
  heart: amend("heart"),
  unsend: amend("unsend"),
  addDate: write("date", addDate),
  addPhoto: write("photo", (mark) => keepPhoto(markedPhoto(mark))),
  addMemory: write("memory", addMemory),
  deleteMemory: forgetMemory,
  deleteDate: remove("dates"),
  deletePhoto: remove("photos"),
  editLabel: (simulation, { phone }) =>
    simulation.use(phone, async () => {
      const label = `Label ${simulation.step}`;
      if (phone.select(selectCounter)) await phone.dispatch(editCounter({ label }));
    }),

  toggleNetwork: (_, { phone }) => phone.set({ online: !phone.inspect().online }),
  changeCloud: (_, { phone }, choice) =>
    phone.set({ cloud: pick(["full", "on", "full", "on", "flaky", "unreachable", "off"], choice) }),
  dieAtWrite: (_, { phone }, choice) => void phone.crashAtWrite(1 + (choice % 30)),
  dieAtCloudCall: (_, { phone }, choice) => phone.crashAtCloudCall(1 + (choice % 20)),
  putAway: (_, { phone }, choice) => (choice % 2 === 0 ? phone.show("home") : phone.close()),
  wait: (simulation, _, choice) => simulation.wait(pick([5000, 150, 450, 1200], choice) ?? 0),
} satisfies Record<string, Step>;
