import { describe, expect, test } from "vitest";

import { photoFile } from "@/domain/records/photoFile";

import { cancelInvite } from "./invite";
import { acceptInvite, lookUpInvite } from "./join";
import { startTestServer } from "../../../../dev/server/testServer";
import { createWorld } from "../../../../dev/testing";
import { pairedPhones } from "../../../../dev/testing/pair";
import { World } from "../../../../dev/testing/World";
import { selectNotice } from "../notices/slice";
import { selectCounter, selectPhotos } from "../records/selectors";
import { currentStorage } from "../records/thunks";
import {
  selectChannel,
  selectInvite,
  selectKeyring,
  selectPairing,
  selectPartner,
} from "../sharing/selectors";

async function invited() {
  const world = await createWorld({ server: true });
  const alex = await world.phone({ counter: { startDate: "2025-02-14", photos: 1 } });
  const code = await alex.invite("Alex");
  await world.settle();
  return { world, alex, code, sam: await world.phone() };
}

const refusal = (reason: string) => ({ reason });

describe("an invite", () => {
  test.each(["one_address", "two_addresses"] as const)(
    "works with the inviter's phone off (%s)",
    async (layout) => {
      const world = await createWorld({ server: true });
      world.cloud.layout = layout;
      const alex = await world.phone({ counter: { startDate: "2025-02-14", photos: 1 } });
      const file = photoFile(alex.select(selectPhotos)[0]!.id);
      const image = await alex.dispatch(currentStorage()).files.read(file);
      const code = await alex.invite("Alex");
      alex.close();

      world.moveClock({ hours: 47, minutes: 59 });
      const sam = await world.phone();
      await sam.join(code, "Sam");
      await world.settle();
      expect(sam.select(selectCounter)?.startDate).toBe("2025-02-14");
      expect(Buffer.compare((await sam.dispatch(currentStorage()).files.read(file))!, image!)).toBe(
        0,
      );
      expect(sam.select(selectPartner)?.nickname).toBe("Alex");

      world.moveClock({ days: 5 });
      await alex.open();
      await world.settle();
      expect(alex.select(selectPartner)?.nickname).toBe("Sam");
      expect(alex.select(selectPairing)?.safetyNumber).toBe(
        sam.select(selectPairing)?.safetyNumber,
      );
      expect(
        await world.server!.database.query("select preview, rest, reply from invites"),
      ).toEqual([{ preview: null, rest: null, reply: null }]);
      expect([...alex.inspect().errors, ...sam.inspect().errors]).toEqual([]);
    },
  );

  test("expires after 48 hours, and its space closes", async () => {
    const { world, alex, sam, code } = await invited();
    world.moveClock({ hours: 48 });
    await expect(sam.join(code, "Sam")).rejects.toThrow("Invite expired");
    await world.settle();
    expect(alex.select(selectChannel)).toBeNull();
    expect(alex.select(selectNotice)?.text).toContain("expired");
    expect(world.cloud.items("shared")).toEqual([]);
  });

  test("is won by exactly one of the phones that accept it at once", async () => {
    const { world, alex, code } = await invited();
    const rivals = [await world.phone(), await world.phone(), await world.phone()];
    const found = await rivals[0]!.dispatch(lookUpInvite(code));
    const tries = await Promise.allSettled(
      rivals.map((phone, place) =>
        phone.dispatch(acceptInvite(found, { nickname: `No. ${place}` })),
      ),
    );
    await world.settle();

    const winner = tries.findIndex(({ status }) => status === "fulfilled");
    expect(tries.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: refusal("used") },
      { reason: refusal("used") },
    ]);
    expect(alex.select(selectPartner)?.nickname).toBe(`No. ${winner}`);
    for (const loser of rivals.filter((_, place) => place !== winner)) {
      expect(loser.select(selectCounter)).toBeNull();
      expect(loser.inspect().keychain).not.toHaveProperty("sharing");
    }
  });

  test.each([true, false])("stops working once cancelled (online: %s)", async (online) => {
    const { world, alex, sam, code } = await invited();
    alex.set({ online });
    await alex.dispatch(cancelInvite());
    expect(alex.select(selectInvite)).toBeNull();
    await alex.restart();
    alex.set({ online: true });
    await world.settle();

    await expect(sam.join(code, "Sam")).rejects.toMatchObject(refusal("expired"));
    expect(world.cloud.items("shared")).toEqual([]);
    expect(alex.select(selectKeyring).tasks).toEqual([]);
  });

  test("stays accepted if the cancel comes too late", async () => {
    const { world, alex, sam, code } = await invited();
    world.relay.stop();
    alex.set({ cloud: "unreachable" });
    await sam.join(code, "Sam");
    await world.settle();
    expect(alex.select(selectPartner)).toBeNull();

    await alex.dispatch(cancelInvite());
    expect(alex.select(selectPartner)?.nickname).toBe("Sam");
  });

  test("takes another code when its first is in use", async () => {
    const world = await createWorld({ server: true });
    const phones = [await world.phone({ counter: {} }), await world.phone({ counter: {} })];
    const codes = [];
    for (const phone of phones) {
      const { random } = phone.services;
      const bytes = random.bytes.bind(random);
      const rigged = [new Uint8Array(4)];
      random.bytes = (count) => (count === 4 && rigged.pop()) || bytes(count);
      codes.push(await phone.invite("Alex"));
    }
    expect(codes[0]).toBe("000000");
    expect(codes[1]).not.toBe("000000");
  });

  test("is withdrawn when its maker joins the partner's instead", async () => {
    const { world, sam, code } = await invited();
    const robin = await world.phone({ counter: {} });
    const robinsCode = await robin.invite("Robin");
    await robin.join(code, "Robin");
    expect(robin.select(selectPartner)?.nickname).toBe("Alex");
    await expect(sam.join(robinsCode, "Sam")).rejects.toMatchObject(refusal("expired"));
  });
});

describe("each refusal has its own reason", () => {
  test("unknown, own, other platform, used, already sharing", async () => {
    const { world, alex, sam, code } = await invited();
    const android = await world.phone({ platform: "android" });
    await expect(sam.join("ZZZZZZ", "Sam")).rejects.toMatchObject(refusal("unknown"));
    await expect(alex.join(code, "Alex")).rejects.toMatchObject(refusal("own_invite"));
    await expect(android.join(code, "Kim")).rejects.toMatchObject(refusal("other_platform"));

    const others = await pairedPhones(world);
    await expect(others.sam.join(code, "Sam")).rejects.toMatchObject(refusal("already_sharing"));
    await expect(others.alex.invite("Alex")).rejects.toMatchObject(refusal("already_sharing"));

    await sam.join(code, "Sam");
    await expect((await world.phone()).join(code, "Kim")).rejects.toMatchObject(refusal("used"));
  });

  test.each([
    ["offline", { online: false }],
    ["cloud_off", { cloud: "off" }],
    ["cloud_unreachable", { cloud: "unreachable" }],
    ["cloud_full", { cloud: "full" }],
    ["other_counter", { cloudAccount: "phone-1" }],
  ] as const)("%s, for inviting and joining alike", async (reason, settings) => {
    const { world, code } = await invited();
    const kim = await world.phone({ counter: {}, ...settings });
    await expect(kim.join(code, "Kim")).rejects.toMatchObject(refusal(reason));
    await expect(kim.invite("Kim")).rejects.toMatchObject(refusal(reason));
    expect(kim.inspect().keychain).not.toHaveProperty("sharing");
  });

  test("the database down, which leaves no invite open", async () => {
    const { world, sam, code } = await invited();
    const kim = await world.phone({ counter: {} });
    await world.server!.databaseLink.cut();
    await expect(sam.join(code, "Sam")).rejects.toMatchObject(refusal("unavailable"));
    await expect(kim.invite("Kim")).rejects.toMatchObject(refusal("unavailable"));
    expect(kim.select(selectChannel)).toBeNull();
  });

  test("too many tries", async ({ onTestFinished }) => {
    const world = new World(
      {},
      await startTestServer({ WRONG_CODES_BURST: "1", WRONG_CODES_PER_10_MINUTES: "1" }),
    );
    onTestFinished(() => world.close());
    const sam = await world.phone();
    await expect(sam.join("AAAAAA", "Sam")).rejects.toMatchObject(refusal("unknown"));
    await expect(sam.join("BBBBBB", "Sam")).rejects.toMatchObject(refusal("rate_limited"));
  });
});
