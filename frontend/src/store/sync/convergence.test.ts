import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { entriesOf } from "@/domain/records/ledger";
import { createWorld } from "@sincewe/dev/testing";
import { pairedPhones } from "@sincewe/dev/testing/pair";
import { World } from "@sincewe/dev/testing/World";

import { selectSyncOutcome } from "./slice";
import { syncAll } from "../../../../dev/testing/pair";
import { selectLedger, selectOwnDates } from "../records/selectors";
import { saveChanges } from "../records/thunks";

// They only read the records, and would take nearly all of the time.
vi.mock("../widgets/listeners", () => ({ wireWidgets: vi.fn() }));
vi.mock("../reminders/listeners", () => ({ wireReminders: vi.fn() }));

const RUNS_PER_LAYOUT = process.env.THOROUGH ? 5000 : 25;
const YEAR = 365 * 86_400_000;
const NEW_DATE = {
  date: "2027-05-01",
  kind: "countdown",
  remindOnDay: true,
  remind7: false,
  remind3: false,
  createdAt: 1,
};
const FIELDS = [
  ["counter", "label"],
  ["widget", "caption"],
  ["widget", "style"],
];

/** Two phones, and a diary of what their users did. Every value that they write is unique. */
class Couple {
  edits = [];
  deleted = new Set();
  stamps = new Map();
  uploads = [];

  constructor(world, phones) {
    Object.assign(this, { world, phones });
    world.cloud.onPut = (item) => this.uploads.push(item);
  }

  async write(phone, table, id, field, others = {}) {
    const value = `v${this.edits.length}`;
    const cell = () => phone.select(selectLedger)[table]?.[id]?.fields[field];
    this.edits.push({ place: [table, id, field].join(), id, value, replaces: cell()?.[1] });
    const stop = phone.store.subscribe(
      () => cell()?.[1] === value && this.stamps.set(value, cell()[0]),
    );
    await phone.dispatch(saveChanges({ [table]: { [id]: { ...others, [field]: value } } }));
    stop();
  }
}

const pick = (list, choice) => list[choice % list.length];

const STEPS = {
  async editField(couple, phone, choice) {
    const [table, field] = pick(FIELDS, choice);
    await couple.write(phone, table, "only", field);
  },
  addDate: (couple, phone) =>
    couple.write(phone, "dates", `d${couple.edits.length}`, "title", NEW_DATE),
  async editDate(couple, phone, choice) {
    const date = pick(phone.select(selectOwnDates), choice);
    if (date) await couple.write(phone, "dates", date.id, "title");
  },
  async deleteDate(couple, phone, choice) {
    const date = pick(phone.select(selectOwnDates), choice);
    if (!date) return;
    couple.deleted.add(date.id);
    await phone.dispatch(saveChanges({ dates: { [date.id]: null } }));
  },
  skewClock: (_, phone, choice) =>
    phone.set({ clockSkew: pick([-YEAR, -1, 0, 5000, YEAR], choice) }),
  changeCloud: (_, phone, choice) =>
    phone.set({ cloud: pick(["on", "on", "flaky", "off", "full", "unreachable"], choice) }),
  toggleNetwork: (_, phone) => phone.set({ online: !phone.inspect().online }),
  restart: (_, phone) => phone.restart(),
  repeatOldUpload({ world, uploads }, _, choice) {
    const item = pick(uploads, choice);
    // Anyone with an iCloud share's link can write there.
    if (item?.folder.startsWith("shared"))
      world.cloud.folders
        .get(item.folder)
        .items.set(item.name, { ...item, version: `${item.version}+${choice}` });
  },
  async runAWhile(_, __, choice) {
    for (let turn = 0; turn < choice; turn++) await null;
  },
  rest: ({ world }) => world.settle(),
};

const script = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(1), fc.nat(400)), {
  minLength: 10,
  maxLength: 40,
  size: "max",
});

/** Pairing takes a server and a slow hash, so each run starts from a copy of one real pair. */
async function copyOf(original) {
  const world = new World();
  for (const [address, folder] of structuredClone(original.cloud.folders))
    world.cloud.folders.set(address, folder);
  const phones = [];
  for (const source of original.phones) {
    const phone = await world.phone({ online: false, cloudLatency: 0 });
    phone.close();
    for (const [key, value] of source.hardware.values) phone.hardware.values.set(key, value);
    phone.set({ keychain: source.inspect().keychain, online: true });
    await phone.open();
    phones.push(phone);
  }
  return new Couple(world, phones);
}

async function mendEverything({ world, phones }) {
  for (const phone of phones) phone.set({ online: true, cloud: "on" });
  for (const phone of phones) await phone.restart();
  await syncAll(world, ...phones);
}

function expectNothingLost({ phones, edits, deleted, stamps }) {
  const [ours, theirs] = phones.map((phone) => phone.select(selectLedger));
  expect(phones.map((phone) => phone.select(selectSyncOutcome).status)).toEqual([
    "synced",
    "synced",
  ]);
  expect(ours).toEqual(theirs);
  expect(phones[0].select(selectOwnDates).filter(({ id }) => deleted.has(id))).toEqual([]);

  const standing = new Map(
    entriesOf(ours).flatMap(([table, id, { fields }]) =>
      Object.entries(fields).map(([field, [, value]]) => [[table, id, field].join(), value]),
    ),
  );
  for (const edit of edits.filter(({ id }) => !deleted.has(id))) {
    const winner = standing.get(edit.place);
    expect(stamps.get(winner) >= stamps.get(edit.value)).toBe(true);
    // Whatever the clocks say, a value that someone saw and replaced never comes back.
    expect(winner).not.toBe(edit.replaces);
  }
}

test.each([
  ["one_address", 1],
  ["two_addresses", 2],
])(
  "two phones end equal and lose no edit, with %s",
  { timeout: RUNS_PER_LAYOUT * 4000 },
  async (layout, seed) => {
    const original = await createWorld({ server: true });
    original.cloud.layout = layout;
    await pairedPhones(original);
    for (const phone of original.phones) phone.switchOff();

    const converges = fc.asyncProperty(script, async (steps) => {
      const couple = await copyOf(original);
      try {
        for (const [step, who, choice] of steps)
          await STEPS[step](couple, couple.phones[who], choice);
        await mendEverything(couple);
        expectNothingLost(couple);
      } finally {
        await couple.world.close();
      }
    });
    await fc.assert(converges, { seed, numRuns: RUNS_PER_LAYOUT });
  },
);
