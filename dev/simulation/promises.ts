import { expect } from "vitest";

import { heartedBy } from "@/domain/notes/note";
import { restoreFromCloud } from "@/store/lifecycle/restore";
import { selectNoteState } from "@/store/notes/selectors";
import { selectCounter, selectMemberId } from "@/store/records/selectors";
import { selectIsSyncPending, selectSyncOutcome } from "@/store/sync/slice";

import { marksOn, shownOn } from "./marks";
import type { Couple, Person, Simulation } from "./Simulation";
import type { TestPhone } from "../testing/TestPhone";

/** Notes what each phone holds now, and whether it says that its cloud holds it too. */
export function observe({ people }: Simulation): void {
  for (const person of people) {
    const { phone } = person;
    // With no counter, its storage holds at most the remains of a delete that was cut short.
    if (!phone.inspect().appOpen || !phone.select(selectCounter)) continue;
    const held = marksOn(phone);
    for (const mark of held) person.kept.add(mark);
    const { status } = phone.select(selectSyncOutcome);
    const isSynced = status === "synced" && !phone.select(selectIsSyncPending);
    if (isSynced && !person.unhealed.has("cloud")) person.synced = held;
  }
}

/** Checks the five promises of docs/architecture.md, once every phone and cloud is well again. */
export async function expectPromisesKept(simulation: Simulation): Promise<void> {
  for (const [sharedId, couple] of simulation.couples) {
    const sharing = couple.people.filter(({ phone }) => simulation.sharedIdOf(phone) === sharedId);
    if (!couple.isCutOff) expect(sharing.length, "Both are paired, or neither").not.toBe(1);
    if (sharing.length === 2) await expectNothingFellBetween(simulation, sharedId, couple);
    else expectLeaveCameLast(simulation, sharedId, couple);
  }
  for (const person of simulation.people) {
    const held = marksOn(person.phone);
    const items = [...simulation.items.values()];
    const lost = items.filter(
      ({ mark, mayBeGone }) => !mayBeGone && person.kept.has(mark) && !held.has(mark),
    );
    expect(
      lost.map(({ mark }) => mark),
      `Only a person deletes: ${person.name}`,
    ).toEqual([]);
    const leaked = items.filter(({ mark, audience }) => held.has(mark) && !audience.has(person));
    expect(
      leaked.map(({ mark }) => mark),
      `Nothing unpicked reaches ${person.name}`,
    ).toEqual([]);
    await expectTruthOnScreen(simulation, person);
  }
}

/** Puts a phone's last "Synced" to the test, by restoring its cloud on a new one. */
export async function expectCloudHoldsAll(simulation: Simulation, person: Person): Promise<void> {
  const { phone: old, name } = person;
  const viewOf = async (phone: TestPhone): Promise<unknown> => ({
    ...(await simulation.until(shownOn(phone))),
    sharedId: simulation.sharedIdOf(phone),
    marks: [...marksOn(phone)].filter((mark) => !simulation.items.get(mark)?.mayBeGone).sort(),
  });
  // A replaced phone's last upload can land after the takeover, so a restore may find one image more.
  const before: unknown = JSON.parse(JSON.stringify(await viewOf(old)), (_, value: unknown) =>
    value === "missing" ? (expect.any(String) as unknown) : value,
  );
  simulation.world.switchOff();

  const next = await simulation.newPhone({ cloudAccount: name });
  await simulation.use(next, () => next.dispatch(restoreFromCloud()));
  expect(await viewOf(next), `"Synced" told ${name} the truth`).toEqual(before);
}

async function expectNothingFellBetween(
  { items, amendments }: Simulation,
  sharedId: string,
  { people }: Couple,
): Promise<void> {
  const promise = "Nothing falls between two phones";
  // A caption or a memory's words can have left a phone that was lost before its photo followed.
  const mayLackItsPhoto = (mark: string): boolean => {
    const item = items.get(mark);
    return item?.sharedId === sharedId && item.author.lostAt > item.step;
  };
  const views = people.map(async ({ phone }) => {
    const { notes, photos, dates, memories } = await shownOn(phone);
    const ours = notes.filter(({ mark }) => items.get(mark)?.sharedId === sharedId);
    const remembered = memories.filter(({ text }) => items.get(text)?.sharedId === sharedId);
    return {
      counter: phone.select(selectCounter),
      marks: [
        ...[...ours, ...photos, ...dates, ...remembered].map(({ mark }) => mark),
        ...remembered.map(({ text }) => text).filter(mayLackItsPhoto),
        ...notes.flatMap(({ caption }) => caption ?? []).filter(mayLackItsPhoto),
      ],
      hearts: Object.fromEntries(ours.map((note) => [note.mark, heartedBy(note)])),
    };
  });
  const [ours, theirs] = await Promise.all(views);
  expect(ours, promise).toEqual(theirs);

  for (const { mark, ...item } of items.values()) {
    if (item.sharedId === sharedId && !item.mayBeGone) expect(ours?.marks, promise).toContain(mark);
  }
  for (const { kind, mark, by, step } of amendments) {
    if (items.get(mark)?.sharedId !== sharedId || by.lostAt > step) continue;
    if (kind === "unsend") {
      for (const { phone } of people)
        expect(marksOn(phone), "Unsent stays unsent").not.toContain(mark);
    } else if (kind === "delete") {
      expect(ours?.marks, "Deleted stays deleted").not.toContain(mark);
    } else if (ours?.marks.includes(mark)) {
      expect(ours.hearts[mark], promise).toContain(by.phone.select(selectMemberId));
    }
  }
}

function expectLeaveCameLast({ items }: Simulation, sharedId: string, couple: Couple): void {
  const { leaver } = couple;
  const other = couple.people.find((person) => !couple.mayHaveLeft.has(person));
  if (!leaver || !other || couple.isCutOff) return;
  const held = marksOn(other.phone);
  for (const item of items.values()) {
    const wasSent = item.sharedId === sharedId && item.author === leaver && !item.mayBeGone;
    if (wasSent && Math.max(other.lostAt, leaver.movedAt) < item.step) {
      expect(held, "A leave comes after all that was sent before it").toContain(item.mark);
    }
  }
}

async function expectTruthOnScreen(simulation: Simulation, person: Person): Promise<void> {
  const { items, couples } = simulation;
  const promise = `The screen tells ${person.name} the truth`;
  const { phone } = person;
  expect(phone.select(selectSyncOutcome).status, promise).toBe("synced");
  for (const note of (await shownOn(phone)).notes) {
    const item = items.get(note.mark);
    const couple = couples.get(item?.sharedId ?? "");
    const reader = couple?.people.find((each) => each !== person);
    if (item?.author !== person || !reader || !couple || couple.isCutOff) continue;
    const state = selectNoteState(phone.store.getState(), note);
    const hasParted = item.sharedId !== simulation.sharedIdOf(phone);
    expect(hasParted ? ["delivered", "abandoned"] : ["delivered"], promise).toContain(state);
    // A replaced phone may take a note whose counter its owner has deleted on the new one.
    const since = hasParted && reader.movedAt >= couple.step ? couple.step : item.step;
    if (state === "delivered" && !item.mayBeGone && reader.lostAt < since) {
      expect(marksOn(reader.phone), promise).toContain(item.mark);
    }
  }
}
