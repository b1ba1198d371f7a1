import { expect, test, vi } from "vitest";

import { readExcerpt, readSearchIndex } from "./search";
import { sendText, unsendNote } from "./send";
import { createPhone } from "../../../../dev/testing";
import { createCouple, storedNotes } from "../../../../dev/testing/notes";

async function reportsOn(phone, cache = new Map()) {
  const reports = [];
  await phone.dispatch(readSearchIndex(cache, (index) => reports.push(index)));
  return reports;
}
const idsOf = (notes) => notes.map(({ id }) => id);

test("the index grows from the newest note back, and stops when it is no longer wanted", async () => {
  const { phone } = await createPhone({ counter: { notes: 700 } });
  const newestFirst = idsOf(await storedNotes(phone)).reverse();
  const reports = await reportsOn(phone);
  const [first, last] = [reports[0], reports.at(-1)].map(({ entries }) =>
    entries.map(({ note }) => note.id),
  );
  expect([reports[0].isComplete, reports.at(-1).isComplete]).toEqual([false, true]);
  expect(first).toEqual(newestFirst.slice(0, first.length));
  expect(last).toEqual(newestFirst);

  const reading = new AbortController();
  const report = vi.fn(() => reading.abort());
  await phone.dispatch(readSearchIndex(new Map(), report, reading.signal));
  expect(report).toHaveBeenCalledOnce();
});

test("an unsend takes a note out of an index that has already read it", async () => {
  const { alex, sam, wait } = await createCouple();
  const cache = new Map();
  const words = async () =>
    (await reportsOn(sam, cache)).at(-1).entries.map(({ note }) => note.text);
  for (const text of ["Oops", "Hello"]) await alex.dispatch(sendText(text));
  await wait(0);
  expect(await words()).toEqual(["Hello", "Oops"]);
  await alex.dispatch(unsendNote((await storedNotes(alex))[0]));
  await wait(0);
  expect(await words()).toEqual(["Hello"]);
});

test("an excerpt holds a note's neighbours, and widens to the whole thread with no gap", async () => {
  const { phone } = await createPhone({ counter: { notes: 700 } });
  const [all, cache] = [await storedNotes(phone), new Map()];
  const read = (first, last) =>
    phone.dispatch(readExcerpt({ first: first.stamp, last: last.stamp }, cache));
  let excerpt = await read(all[300], all[300]);
  expect(idsOf(excerpt.notes).join()).toContain(idsOf(all.slice(280, 321)).join());
  expect(excerpt.notes.length).toBeLessThan(200);
  while (excerpt.hasOlder || excerpt.hasNewer)
    excerpt = await read(excerpt.notes[0], excerpt.notes.at(-1));
  expect(idsOf(excerpt.notes)).toEqual(idsOf(all));
});
