import { describe, expect, test } from "vitest";

import { PHOTO_FOLDER } from "@/domain/records/photoFile";

import { acceptInvite, lookUpInvite, stopJoining } from "./join";
import { createWorld } from "../../../../dev/testing";
import { allBelongingsOf, syncAll } from "../../../../dev/testing/pair";
import { tapRemoteCalls } from "../../../../dev/testing/remoteCalls";
import type { TestPhone } from "../../../../dev/testing/TestPhone";
import type { World } from "../../../../dev/testing/World";
import { selectCounter, selectIdentity, selectOwnDates, selectRoot } from "../records/selectors";
import { currentStorage } from "../records/thunks";
import {
  selectInvite,
  selectJoining,
  selectKeyring,
  selectPairing,
  selectParting,
} from "../sharing/selectors";

const ALEXS = { startDate: "2025-02-14", dates: [{ title: "Paris", date: "2025-05-01" }] };
const SAMS = { startDate: "2025-03-01", dates: [{ title: "Rome", date: "2025-08-01" }] };

function expectSharing(alex: TestPhone, sam: TestPhone) {
  expect(alex.select(selectPairing)?.safetyNumber).toMatch(/^\d+$/);
  expect(sam.select(selectPairing)?.safetyNumber).toBe(alex.select(selectPairing)?.safetyNumber);
  for (const phone of [alex, sam]) {
    expect(phone.select(selectCounter)?.startDate).toBe(ALEXS.startDate);
    expect(
      phone
        .select(selectOwnDates)
        .map(({ title }) => title)
        .sort(),
    ).toEqual(["Paris", "Rome"]);
    expect(phone.select(selectKeyring)).toMatchObject({ tasks: [] });
  }
}

/** Each person taps again only if their screen shows that nothing came of the first tap. */
async function pairPatiently(world: World, alex: TestPhone, sam: TestPhone) {
  const code = await alex.invite("Alex").catch(() => alex.invite("Alex"));
  const join = () => sam.join(code, "Sam", allBelongingsOf(sam));
  await join().catch(() => sam.select(selectJoining) ?? join());
  await syncAll(world, sam, alex);
}

describe.each(["answer", "request"] as const)("with one %s lost", (loss) => {
  test.each([
    "invites.create",
    "invites.lookUp",
    "invites.accept",
    "invites.progress",
    "invites.confirmSaved",
    "cloud.createSpace",
    "cloud.reserveAddress",
    "cloud.openSpace",
  ])("of each %s in turn, the two still end up sharing", async (lostCall) => {
    const world = await createWorld({ server: true });
    world.cloud.layout = loss === "answer" ? "two_addresses" : "one_address";
    for (let nth = 1, calls = Infinity; nth <= calls; nth++) {
      const alex = await world.phone({ counter: ALEXS });
      const sam = await world.phone({ counter: SAMS });
      calls = 0;
      for (const phone of [alex, sam]) {
        await tapRemoteCalls(phone, ({ name }) =>
          name === lostCall && ++calls === nth ? loss : undefined,
        );
      }
      await pairPatiently(world, alex, sam);
      expect(calls).toBeGreaterThan(0);
      expectSharing(alex, sam);
      for (const phone of [alex, sam]) phone.switchOff();
    }
  });
});

describe("with the app killed before each write in turn", { timeout: 180_000 }, () => {
  test("a join resumes or leaves nothing behind, and the old counter is safe", async () => {
    const world = await createWorld({ server: true });
    let crashes = 0;
    for (let crashed = true; crashed; crashes += Number(crashed)) {
      const alex = await world.phone({ counter: ALEXS });
      const sam = await world.phone({ counter: { ...SAMS, photos: 1 } });
      const found = await sam.dispatch(lookUpInvite(await alex.invite("Alex")));
      const accept = () =>
        sam.dispatch(acceptInvite(found, { nickname: "Sam", belongings: allBelongingsOf(sam) }));
      const before = sam.select(selectIdentity);
      await world.settle();

      const crash = sam.crashAtWrite(crashes + 1);
      crashed = await Promise.race([crash.then(() => true), accept().then(() => false)]);
      sam.cancelCrashes();
      await sam.open();
      if (!sam.select(selectJoining) && !sam.select(selectPairing)) {
        expect(sam.select(selectIdentity)).toEqual(before);
        await accept();
      }
      await syncAll(world, sam, alex);

      expectSharing(alex, sam);
      expect(sam.select(selectRoot).earlier).toEqual([before]);
      expect(await alex.dispatch(currentStorage()).files.list(PHOTO_FOLDER)).toHaveLength(1);
      for (const phone of [alex, sam]) phone.switchOff();
    }
    expect(crashes).toBeGreaterThan(5);
  });

  test("an invite works or is withdrawn", async () => {
    const world = await createWorld({ server: true });
    for (let nth = 1; nth <= 14; nth++) {
      const alex = await world.phone({ counter: ALEXS });
      const sam = await world.phone({ counter: SAMS });
      await world.settle();
      await Promise.race([alex.crashAtWrite(nth), alex.invite("Alex")]);
      alex.cancelCrashes();
      await alex.open();
      await world.settle();

      await sam.join(
        alex.select(selectInvite)?.code ?? (await alex.invite("Alex")),
        "Sam",
        allBelongingsOf(sam),
      );
      await syncAll(world, sam, alex);
      expectSharing(alex, sam);
      for (const phone of [alex, sam]) phone.switchOff();
    }
    expect(
      await world.server!.database.query("select 1 from invites where status = 'open'"),
    ).toEqual([]);
  });
});

describe("a join that is given up", () => {
  async function giveUpAfterLosing(loss: "answer" | "request") {
    const world = await createWorld({ server: true });
    const alex = await world.phone({ counter: ALEXS });
    const sam = await world.phone();
    const code = await alex.invite("Alex");
    let broken = true;
    await tapRemoteCalls(sam, ({ name }) =>
      broken && name === "invites.accept" ? loss : undefined,
    );
    await expect(sam.join(code, "Sam")).rejects.toMatchObject({ reason: "offline" });
    await syncAll(world, alex);

    await sam.dispatch(stopJoining());
    broken = false;
    await syncAll(world, sam, alex);
    expect(sam.select(selectCounter)).toBeNull();
    expect(sam.inspect().keychain).not.toHaveProperty("sharing");
    return { alex, sam, code };
  }

  test("leaves the invite open if its reply never arrived", async () => {
    const { sam, code } = await giveUpAfterLosing("request");
    await sam.join(code, "Sam");
    expect(sam.select(selectCounter)?.startDate).toBe(ALEXS.startDate);
  });

  test("tells the inviter if it did", async () => {
    const { alex } = await giveUpAfterLosing("answer");
    expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
  });
});
