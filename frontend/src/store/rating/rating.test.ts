import { afterEach, describe, expect, it, vi } from "vitest";

import { RATING_PAUSE_MS } from "./listeners";
import { createPhone, createWorld } from "../../../../dev/testing";
import { pair } from "../../../../dev/testing/pair";
import { switchMilestone } from "../dates/thunks";
import { goodMomentCame } from "../events";
import { paywallOpened } from "../plus/slice";
import { editPreferences } from "../records/thunks";

afterEach(() => vi.useRealTimers());

/** A couple who installed on day 94, and have a trip on day 105. */
async function onDay(day: number) {
  const { phone, world } = await createPhone({
    now: "2026-04-05 12:00",
    counter: { startDate: "2026-01-01", dates: [{ title: "Lisbon", date: "2026-04-16" }] },
  });
  world.moveClock({ days: day - 94 });
  await world.settle();
  vi.useFakeTimers({ toFake: ["setTimeout"] });

  async function asksAfterGoodMoment(meanwhile?: () => unknown) {
    const before = phone.inspect().ratingRequests.length;
    phone.dispatch(goodMomentCame());
    await meanwhile?.();
    await vi.advanceTimersByTimeAsync(RATING_PAUSE_MS);
    await world.settle();
    return phone.inspect().ratingRequests.length > before;
  }
  return { phone, world, asksAfterGoodMoment };
}

describe("the rating prompt", () => {
  it("follows a good moment on an ordinary day, and then rests for half a year", async () => {
    const { world, asksAfterGoodMoment } = await onDay(98);
    expect(await asksAfterGoodMoment()).toBe(true);
    world.moveClock({ days: 179 });
    expect(await asksAfterGoodMoment()).toBe(false);
    world.moveClock({ days: 1 });
    expect(await asksAfterGoodMoment()).toBe(true);
  });

  it.each([
    ["in the first days", 96],
    ["on a milestone day", 100],
    ["on the day of an own date", 105],
    ["on a Plus milestone, whose reminder outlasts a late renewal", 500],
  ])("stays away %s", async (_, day) => {
    expect(await (await onDay(day)).asksAfterGoodMoment()).toBe(false);
  });

  it("stays away from someone who has just joined an older counter", async () => {
    const world = await createWorld({ server: true });
    const alex = await world.phone({ counter: { days: 110 } });
    world.moveClock({ days: 5 });
    const sam = await world.phone();
    await pair(world, alex, sam);
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    for (const phone of [alex, sam]) phone.dispatch(goodMomentCame());
    await vi.advanceTimersByTimeAsync(RATING_PAUSE_MS);
    await world.settle();
    expect([alex, sam].map((phone) => phone.inspect().ratingRequests.length)).toEqual([1, 0]);
  });

  it("stays away on a milestone that is switched off", async () => {
    const { phone, asksAfterGoodMoment } = await onDay(100);
    await phone.dispatch(switchMilestone("d100", false));
    expect(await asksAfterGoodMoment()).toBe(false);
  });

  it("stays away if the paywall opens in the meantime", async () => {
    const { phone, asksAfterGoodMoment } = await onDay(98);
    expect(await asksAfterGoodMoment(() => phone.dispatch(paywallOpened()))).toBe(false);
  });

  it("stays away from someone who asked for quiet", async () => {
    const { phone, asksAfterGoodMoment } = await onDay(98);
    await phone.dispatch(editPreferences({ quiet: true }));
    expect(await asksAfterGoodMoment()).toBe(false);
  });
});
