import { randomUUID } from "node:crypto";

import { afterEach, expect, test, vi } from "vitest";

import { createICloud } from "./iCloud";
import { describeCloudStore } from "../../../../dev/cloud/contract";
import { FakeCloudKit, refusal } from "../../../../dev/cloud/FakeCloudKit";

const BYTES = Uint8Array.of(1);

function iPhone(apple = new FakeCloudKit(), name = "one") {
  apple.pageSize = 2;
  const user = { name };
  const native = { ...apple.moduleFor(() => user.name) };
  for (const method of Object.keys(native)) vi.spyOn(native, method);
  const log = { error: vi.fn() };
  const cloud = createICloud(native, { log, random: { uuid: randomUUID } });
  return { apple, user, native, log, cloud };
}

const namesIn = async (cloud, space) => (await cloud.list(space)).map(({ name }) => name);

afterEach(() => vi.useRealTimers());

describeCloudStore("iCloud", async () => {
  const apple = new FakeCloudKit();
  return {
    phone: (account) => iPhone(apple, account).cloud,
    become: (condition) =>
      condition === "full" ? apple.cloud.fullAccounts.add("one") : (apple.condition = condition),
  };
});

test("a listing reads every page, downloads nothing, and next asks only for what changed", async () => {
  const { cloud, native } = iPhone();
  for (const name of "abcde") await cloud.put("private", name, BYTES);
  expect(await namesIn(cloud, "private")).toEqual([..."abcde"]);
  expect(native.fetchChanges).toHaveBeenCalledTimes(3);

  await cloud.remove("private", "b");
  expect(await namesIn(cloud, "private")).toEqual([..."acde"]);
  expect(native.fetchChanges).toHaveBeenCalledTimes(4);
  expect(native.fetchRecord).not.toHaveBeenCalled();
});

test("an expired token starts the listing over, and forgets what has gone since", async () => {
  const { apple, cloud, native } = iPhone();
  for (const name of "ab") await cloud.put("private", name, BYTES);
  await cloud.list("private");
  apple.cloud.folders.get("private/one").items.delete("item.a");
  native.fetchChanges.mockRejectedValueOnce(refusal(["partialFailure", "changeTokenExpired"]));
  expect(await namesIn(cloud, "private")).toEqual(["b"]);
});

test("a private zone that the user deleted is empty, and the next write makes it again", async () => {
  const { apple, cloud, native } = iPhone();
  await cloud.put("private", "old", BYTES);
  await cloud.list("private");
  apple.cloud.folders.clear();
  native.fetchChanges.mockRejectedValueOnce(refusal(["userDeletedZone"]));
  expect(await cloud.list("private")).toEqual([]);
  await cloud.put("private", "new", BYTES);
  expect(await namesIn(cloud, "private")).toEqual(["new"]);
});

test("a write never brings a closed shared space back", async () => {
  const { apple, cloud } = iPhone();
  const address = await cloud.createSpace();
  await cloud.closeSpace(address);
  await expect(cloud.put({ address }, "a", BYTES)).rejects.toMatchObject({ failure: "gone" });
  expect(apple.cloud.folders.size).toBe(0);
});

test("waits as long as CloudKit asks before trying again", async () => {
  const { cloud, native } = iPhone();
  await cloud.put("private", "a", BYTES);
  vi.useFakeTimers();
  native.fetchRecord.mockRejectedValueOnce(refusal(["requestRateLimited"], 2.5));
  const reading = cloud.get("private", "a");
  await vi.advanceTimersByTimeAsync(2499);
  expect(native.fetchRecord).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(await reading).toEqual(BYTES);
});

test.each([
  ["a zone that stays busy", refusal(["zoneBusy"]), "unreachable", 3],
  ["a long wait", refusal(["requestRateLimited"], 300), "unreachable", 1],
  ["an account that is not ready", refusal(["accountTemporarilyUnavailable"]), "unreachable", 1],
  ["an error with no code", new Error("Out of disk"), "unreachable", 1],
  ["a full quota", refusal(["partialFailure", "batchRequestFailed", "quotaExceeded"]), "full", 1],
])("gives up on %s", async (_, error, failure, tries) => {
  const { cloud, native } = iPhone();
  vi.useFakeTimers();
  native.saveRecord.mockRejectedValue(error);
  const outcome = cloud.put("private", "a", BYTES).catch((thrown) => thrown);
  await vi.runAllTimersAsync();
  expect(await outcome).toMatchObject({ failure, cause: error });
  expect(native.saveRecord).toHaveBeenCalledTimes(tries);
});

test("a changed account sees nothing of the last one's listing", async () => {
  const { apple, cloud, user } = iPhone();
  await iPhone(apple, "two").cloud.put("private", "theirs", BYTES);
  await cloud.put("private", "mine", BYTES);
  await cloud.list("private");
  user.name = "two";
  expect(await cloud.status()).toEqual({ state: "on", account: "two" });
  expect(await namesIn(cloud, "private")).toEqual(["theirs"]);
});

test("an account that changes during a call is not taken for a partner who left", async () => {
  const { cloud, native, user } = iPhone();
  const address = await cloud.createSpace();
  user.name = "two";
  native.account.mockResolvedValueOnce("one");
  await expect(cloud.list({ address })).rejects.toMatchObject({ failure: "unreachable" });
});

test("subscribes once to a shared space, and again if that failed", async () => {
  const { cloud, native, log } = iPhone();
  const address = await cloud.createSpace();
  native.subscribe.mockRejectedValueOnce(refusal(["networkUnavailable"]));
  for (let turn = 0; turn < 3; turn += 1) expect(await cloud.list({ address })).toEqual([]);
  expect(native.subscribe).toHaveBeenCalledTimes(2);
  expect(log.error).toHaveBeenCalledOnce();
});

test.each([
  ["waits for a zone that is slow to appear", 2, undefined],
  ["doesn't take a zone that has yet to appear for one that is gone", 3, "unreachable"],
])("a joiner %s", async (_, misses, failure) => {
  const { apple, cloud } = iPhone();
  const address = await cloud.createSpace();
  const joiner = iPhone(apple, "two");
  for (let miss = 0; miss < misses; miss += 1) {
    joiner.native.fetchChanges.mockRejectedValueOnce(refusal(["zoneNotFound"]));
  }
  vi.useFakeTimers();
  const outcome = joiner.cloud
    .openSpace(address)
    .then(() => joiner.cloud.list({ address }))
    .catch((thrown) => thrown);
  await vi.runAllTimersAsync();
  expect(await outcome).toMatchObject(failure ? { failure } : []);
});

test("a couple with one Apple Account can share", async () => {
  const { apple, cloud } = iPhone();
  const partner = iPhone(apple).cloud;
  const address = await cloud.createSpace();
  await partner.openSpace(address);
  await partner.put({ address }, "note", BYTES);
  expect(await namesIn(cloud, { address })).toEqual(["note"]);
});

test("an address that is not iCloud's never reaches CloudKit", async () => {
  const { cloud, native } = iPhone();
  const address = "one private https://icloud.invalid/one/private";
  await expect(cloud.closeSpace(address)).rejects.toMatchObject({ failure: "unreachable" });
  expect(native.deleteZone).not.toHaveBeenCalled();
});
