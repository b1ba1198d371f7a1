import { createHash } from "node:crypto";

import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { selectSyncOutcome } from "@/store/sync/slice";

import { EVERYDAY_STEPS } from "./everydaySteps";
import { answerCloudQuestions, LIFE_STEPS } from "./lifeSteps";
import { expectCloudHoldsAll, expectPromisesKept, observe } from "./promises";
import { Simulation } from "./Simulation";
import { FakeCloudKit } from "../cloud/FakeCloudKit";
import { startDrive } from "../drive/startDrive";
import { startTestServer } from "../server/testServer";
import { World } from "../testing/World";
import { throughDrive, throughICloud } from "../testing/worldClouds";

// Drawing widgets, planning reminders and stretching codes would take nearly all of the time.
vi.mock("@/store/widgets/listeners", () => ({ wireWidgets() {} }));
vi.mock("@/store/reminders/listeners", () => ({ wireReminders() {} }));
vi.mock("@/domain/notes/templates", async (real) => ({
  ...(await real()),
  noteTemplates: () => ({}),
}));
vi.mock("../testing/images", async (real) => ({
  ...(await real()),
  sharpImageEditor: {
    measure: async () => ({ width: 4, height: 3 }),
    render: async () => new Uint8Array(),
  },
}));
// So that a short life splits chunks and rolls up indexes, as years of use would.
vi.mock("@/domain/sync/limits", () => ({
  MOST_NOTES_A_CHUNK: 2,
  MOST_RECORDS_A_CHUNK: 4,
  MOST_RECENT_ENTRIES: 3,
}));
// A pause depends on the real clock, and a run must replay exactly.
vi.mock("@/store/timeSlice", () => ({ timeSlice: () => async () => {} }));
vi.mock("@noble/hashes/scrypt.js", () => ({
  scryptAsync: async (code) => new Uint8Array(createHash("sha512").update(code).digest()),
}));

const STEPS = { ...EVERYDAY_STEPS, ...LIFE_STEPS };
const OFTEN = { sendText: 4, wait: 6, pair: 3, changePhone: 2, changeCloud: 3, toggleNetwork: 2 };
const stepName = fc.oneof(
  ...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: OFTEN[name] ?? 1 })),
);
const script = fc.array(fc.tuple(stepName, fc.constantFrom(0, 1, 0, 1, 2), fc.nat(59)), {
  maxLength: 40,
  size: "max",
});

async function heal(simulation) {
  let writes = 1;
  for (const phone of simulation.world.phones) {
    phone.cancelCrashes();
    phone.onCloudCall = (method) => (writes += Number(/put|remove|close/.test(method)));
    phone.set({ online: true, cloud: "on" });
  }
  const isAsking = ({ phone }) => phone.select(selectSyncOutcome).status !== "synced";
  for (let round = 0; writes > 0 || simulation.people.some(isAsking); round += 1) {
    expect(round, "Writes stop").toBeLessThan(10);
    writes = 0;
    for (const person of simulation.people) await answerCloudQuestions(simulation, person);
    await simulation.wait(5000);
  }
}

async function live(world, steps, phoneOptions) {
  const simulation = new Simulation(world, { cloudLatency: 100, ...phoneOptions });
  for (const name of ["A", "B", "C"]) await simulation.addPerson(name);
  await STEPS.pair(simulation, simulation.people[0], 0);
  expect(simulation.sharedIdOf(simulation.people[1].phone)).not.toBeNull();

  for (const [name, who, choice] of steps) {
    simulation.step += 1;
    world.setClock(world.now() + 1000);
    await STEPS[name](simulation, simulation.people[who], choice);
    observe(simulation);
  }
  await heal(simulation);
  await simulation.until(expectPromisesKept(simulation));
  await expectCloudHoldsAll(simulation, simulation.people[steps.length % 2]);
}

/** A failure prints its shortest script with a seed and a path: give them as SEED=… STEPS=…. */
async function simulate({ seed, numRuns }, run) {
  const property = fc.asyncProperty(script, async (steps) => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
    await run(steps).finally(() => vi.clearAllTimers());
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? seed),
    path: process.env.STEPS,
    numRuns: Number(process.env.RUNS ?? numRuns),
    includeErrorInReport: true,
  });
}

const onVirtualTime = { sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)) };
afterEach(() => vi.useRealTimers());

test.each([
  ["one_address", 1],
  ["two_addresses", 2],
])("every promise is kept through any life, with %s", { timeout: 0 }, (layout, seed) =>
  simulate({ seed, numRuns: process.env.THOROUGH ? 5000 : 60 }, async (steps) => {
    const world = new World({ ...onVirtualTime, memoryInvites: true });
    world.cloud.layout = layout;
    await live(world, steps).finally(() => world.close());
  }),
);

test.each(["ios", "android"])(
  "and through the real server and the real cloud adapter of %s",
  { timeout: 0 },
  async (platform) => {
    const server = await startTestServer();
    let seed = 0;
    await simulate({ seed: 3, numRuns: process.env.THOROUGH ? 50 : 4 }, async (steps) => {
      const drive = await startDrive();
      const through = platform === "ios" ? throughICloud(new FakeCloudKit()) : throughDrive(drive);
      const world = new World({ ...onVirtualTime, through, seed: (seed += 1) }, server);
      await live(world, steps, { platform }).finally(() => (world.switchOff(), drive.stop()));
    }).finally(() => (vi.useRealTimers(), server.close()));
  },
);

test("and when a new phone's takeover meets the remains of an emptied cloud", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
  const world = new World({ ...onVirtualTime, memoryInvites: true });
  const steps = [
    ["reinstall", 0, 0],
    ["sendCaptionedPhoto", 0, 0],
    ["leave", 1, 0],
    ["answerCloudQuestions", 2, 0],
    ["heart", 0, 0],
    ["loseCloud", 0, 0],
    ["changePhone", 0, 13],
  ];
  await live(world, steps).finally(() => world.close());
});
