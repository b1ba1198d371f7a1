import { describe, expect, test } from "vitest";

import { PHOTO_FOLDER } from "@/domain/records/photoFile";

import { deleteAllData, leaveSharing, partWays } from "./leave";
import { restoreFromCloud } from "./restore";
import { createWorld } from "../../../../dev/testing";
import { pair, pairedPhones, syncAll } from "../../../../dev/testing/pair";
import { selectHasPlus } from "../plus/selectors";
import { selectCounter, selectPreferences } from "../records/selectors";
import { currentStorage, editCounter } from "../records/thunks";
import { selectIsInRoom } from "../relay/slice";
import {
  selectChannel,
  selectHasLostKeys,
  selectIsOnOtherAccount,
  selectKeyring,
  selectParting,
  selectPartner,
} from "../sharing/selectors";
import { syncNow } from "../sync/syncNow";

describe.each([
  ["one_address", "Alex"],
  ["one_address", "Sam"],
  ["two_addresses", "Alex"],
  ["two_addresses", "Sam"],
] as const)("with %s, when %s leaves", (layout, nickname) => {
  async function sharing() {
    const world = await createWorld({ server: true });
    world.cloud.layout = layout;
    const { alex, sam } = await pairedPhones(world, { counter: { photos: 1 } });
    const [leaver, other] = nickname === "Alex" ? [alex, sam] : [sam, alex];
    return { world, leaver, other };
  }

  test("each keeps a whole copy, borrowed Plus ends, and the space and keys go", async () => {
    const { world, leaver, other } = await sharing();
    const { pairKey } = leaver.select(selectChannel)!.partner!;
    leaver.set({ cloud: "unreachable" });
    await other.grantPlus("lifetime");
    await other.dispatch(editCounter({ label: "Last words" }));
    await world.settle();
    leaver.set({ cloud: "on" });

    await leaver.dispatch(leaveSharing());
    await world.settle();
    expect(other.select(selectParting)).toEqual({ nickname });
    expect(leaver.select(selectParting)).toBeNull();
    expect([leaver, other].map((phone) => phone.select(selectHasPlus))).toEqual([false, true]);

    await leaver.dispatch(syncNow());
    await world.settle();
    expect(world.cloud.items("shared")).toEqual([]);
    expect(
      world.cloud.items("private").filter(({ bytes }) => Buffer.from(bytes).includes(pairKey)),
    ).toEqual([]);
    for (const phone of [leaver, other]) {
      expect(phone.select(selectCounter)?.label).toBe("Last words");
      expect(await phone.dispatch(currentStorage()).files.list(PHOTO_FOLDER)).toHaveLength(1);
      expect(JSON.stringify(phone.inspect().keychain)).not.toContain(pairKey);
      expect(phone.select(selectIsInRoom)).toBe(false);
      expect(phone.select(selectHasLostKeys)).toBe(false);
      expect(phone.inspect().errors).toEqual([]);
    }
  });

  test("offline, it ends here at once, and later edits never reach the partner", async () => {
    const { world, leaver, other } = await sharing();
    leaver.set({ online: false });
    await leaver.dispatch(leaveSharing());
    expect(leaver.select(selectPartner)).toBeNull();
    await leaver.dispatch(editCounter({ label: "On my own" }));
    await leaver.restart();
    await world.settle();
    expect(other.select(selectPartner)).not.toBeNull();

    leaver.set({ online: true });
    await world.settle();
    await other.dispatch(syncNow());
    expect(other.select(selectParting)).toEqual({ nickname });
    expect(other.select(selectCounter)?.label).toBe("Together");
  });

  test("by deleting all data offline, the partner is still told and keeps their copy", async () => {
    const { world, leaver, other } = await sharing();
    leaver.set({ online: false });
    await leaver.dispatch(deleteAllData());
    await leaver.restart();
    other.close();
    leaver.set({ online: true });
    await world.settle();

    await other.open();
    await world.settle();
    expect(other.select(selectParting)).toEqual({ nickname });
    expect(await other.dispatch(currentStorage()).files.list(PHOTO_FOLDER)).toHaveLength(1);
    await syncAll(world, leaver, other);
    expect(world.cloud.items("shared")).toEqual([]);
    expect(leaver.inspect().keychain).not.toHaveProperty("sharing");
  });

  test("the keys wait 30 days for a partner who never answers", async () => {
    const { world, leaver, other } = await sharing();
    other.close();
    await leaver.dispatch(leaveSharing());
    world.moveClock({ days: 29 });
    await leaver.dispatch(syncNow());
    expect(leaver.select(selectKeyring).tasks).toMatchObject([{ kind: "leave" }]);

    world.moveClock({ days: 1 });
    await leaver.dispatch(syncNow());
    expect(leaver.select(selectKeyring).tasks).toMatchObject([{ kind: "close" }]);
    await other.open();
    await world.settle();
    expect(other.select(selectParting)).toEqual({ nickname });
  });
});

test("the one who is left can keep their copy with reminders off, and the leaver can erase theirs", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world);
  await sam.dispatch(partWays("erase"));
  await world.settle();
  expect(sam.select(selectCounter)).toBeNull();

  await alex.dispatch(partWays("keep_quietly"));
  await alex.restart();
  expect(alex.select(selectParting)).toBeNull();
  expect(alex.select(selectPreferences).quiet).toBe(true);
});

test("a new pairing gets a new space and new keys", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world);
  const { sharedId, ownAddress, inviteKey, partner } = alex.select(selectChannel)!;
  await alex.dispatch(leaveSharing());
  await pair(world, alex, sam);

  const channel = JSON.stringify(alex.select(selectChannel));
  expect(channel).toContain(partner!.id);
  for (const old of [sharedId, ownAddress, inviteKey, partner!.pairKey])
    expect(channel).not.toContain(old);
});

test("an unreachable cloud, a signed-out phone and another account never mean that the partner left", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world, {}, { cloudAccount: "sam" });
  for (const settings of [
    { cloud: "unreachable" },
    { cloud: "off" },
    { cloud: "on", cloudAccount: "work" },
  ] as const) {
    sam.set(settings);
    await sam.restart();
    await world.settle();
    expect(sam.select(selectPartner)?.nickname).toBe("Alex");
  }
  expect(sam.select(selectIsOnOtherAccount)).toBe(true);

  await alex.dispatch(editCounter({ label: "Still us" }));
  sam.set({ cloudAccount: "sam" });
  await sam.restart();
  await world.settle();
  expect(sam.select(selectIsOnOtherAccount)).toBe(false);
  expect(sam.select(selectCounter)?.label).toBe("Still us");
});

test("a new phone goes on sharing, and the old one can neither leave nor undo it by a wipe", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam: old } = await pairedPhones(world, {}, { cloudAccount: "sam" });
  const fresh = await world.phone({ cloudAccount: "sam" });
  await fresh.dispatch(restoreFromCloud());

  await expect(old.dispatch(leaveSharing())).rejects.toMatchObject({ reason: "replaced" });
  await expect(old.invite("Sam")).rejects.toMatchObject({ reason: "replaced" });
  await world.settle();
  expect([old, fresh].map((phone) => phone.select(selectIsInRoom))).toEqual([false, true]);

  await old.dispatch(deleteAllData());
  await fresh.dispatch(editCounter({ label: "New phone" }));
  await world.settle();
  expect(alex.select(selectPartner)?.nickname).toBe("Sam");
  expect(alex.select(selectCounter)?.label).toBe("New phone");
});

describe("the keychain", () => {
  test("is ignored where it outlived an uninstall", async () => {
    const world = await createWorld({ server: true });
    const { alex, sam } = await pairedPhones(world);
    sam.close();
    const reinstalled = await world.phone({ counter: { label: "Private" } });
    reinstalled.system.set({
      keychain: { ...reinstalled.inspect().keychain, sharing: sam.inspect().keychain.sharing! },
    });
    await reinstalled.restart();
    await world.settle();
    expect(reinstalled.select(selectChannel)).toBeNull();
    expect(alex.select(selectCounter)?.label).toBe("Together");
  });

  test("may be empty beside the records: the counter shows, and the cloud reconnects it", async () => {
    const world = await createWorld({ server: true });
    const { sam } = await pairedPhones(world);
    sam.emptyKeychain();
    await sam.restart();
    await world.settle();
    expect(sam.select(selectCounter)).not.toBeNull();
    expect(sam.select(selectHasLostKeys)).toBe(true);

    await sam.dispatch(restoreFromCloud());
    expect(sam.select(selectPartner)?.nickname).toBe("Alex");
  });

  test("may be damaged: the counter shows, and the user can go on alone", async () => {
    const world = await createWorld({ server: true });
    const { sam } = await pairedPhones(world);
    sam.set({ cloud: "off" });
    sam.system.set({ keychain: { ...sam.inspect().keychain, sharing: '{"format":1,"val' } });
    await sam.restart();
    expect(sam.select(selectHasLostKeys)).toBe(true);
    await sam.dispatch(leaveSharing());
    expect(sam.select(selectHasLostKeys)).toBe(false);
  });
});
