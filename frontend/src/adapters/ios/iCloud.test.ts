import { randomUUID } from "node:crypto";

import { expect, test, vi } from "vitest";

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

describeCloudStore("iCloud", async () => {
  const apple = new FakeCloudKit();
  return {
    phone: (account) => iPhone(apple, account).cloud,
    become: (condition) =>
      condition === "full" ? apple.cloud.fullAccounts.add("one") : (apple.condition = condition),
  };
});

test("a listing reads every page, and a check reads one record; neither downloads anything", async () => {
  const { cloud, native } = iPhone();
  for (const name of "abcde") await cloud.put("private", name, BYTES);
  expect(await namesIn(cloud, "private")).toEqual([..."abcde"]);
  await Promise.all([cloud.stat("private", "a"), cloud.stat("private", "b")]);
  expect(native.fetchChanges).toHaveBeenCalledTimes(3);
  expect(native.fetchRecord).not.toHaveBeenCalled();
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

test.each([
  ["a busy zone", refusal(["zoneBusy"]), "unreachable", 0],
  ["a long wait", refusal(["requestRateLimited"], 300), "unreachable", 300_000],
  [
    "an account that is not ready",
    refusal(["accountTemporarilyUnavailable"]),
    "account_on_hold",
    0,
  ],
  ["an error with no code", new Error("Out of disk"), "unreachable", 0],
  ["a full quota", refusal(["partialFailure", "batchRequestFailed", "quotaExceeded"]), "full", 0],
])("reports %s, and leaves retrying to sync", async (_, cause, failure, retryAfterMs) => {
  const { cloud, native } = iPhone();
  native.saveRecord.mockRejectedValue(cause);
  await expect(cloud.put("private", "a", BYTES)).rejects.toMatchObject({
    failure,
    cause,
    retryAfterMs,
  });
  expect(native.saveRecord).toHaveBeenCalledOnce();
});

test("a shared zone that is full is its owner's trouble, whoever writes", async () => {
  const { apple, cloud } = iPhone();
  const [address, joiner] = [await cloud.createSpace(), iPhone(apple, "two").cloud];
  await joiner.openSpace(address);
  apple.cloud.fullAccounts.add("two");
  await joiner.put({ address }, "a", BYTES);
  apple.cloud.fullAccounts.add("one");
  await expect(joiner.put({ address }, "a", BYTES)).rejects.toMatchObject({
    failure: "partner_full",
  });
});

test("a changed account sees nothing of the last one's listing", async () => {
  const { apple, cloud, user } = iPhone();
  await iPhone(apple, "two").cloud.put("private", "theirs", BYTES);
  await cloud.put("private", "mine", BYTES);
  await cloud.list("private");
  user.name = "two";
  expect(await cloud.status()).toEqual(await iPhone(apple, "two").cloud.status());
  expect(await namesIn(cloud, "private")).toEqual(["theirs"]);
});

test("an account that changes during a call is not taken for a partner who left", async () => {
  const { cloud, native, user } = iPhone();
  const address = await cloud.createSpace();
  user.name = "two";
  native.account.mockResolvedValueOnce("one");
  await expect(cloud.list({ address })).rejects.toMatchObject({ failure: "unreachable" });
});

test("each member subscribes on entering a shared space, and a failure holds nothing up", async () => {
  const { apple, cloud, native, log } = iPhone();
  const joiner = iPhone(apple, "two");
  native.subscribe.mockRejectedValueOnce(refusal(["networkUnavailable"]));
  await joiner.cloud.openSpace(await cloud.createSpace());
  expect(log.error).toHaveBeenCalledOnce();
  expect(joiner.native.subscribe).toHaveBeenCalledOnce();
});

test("a joiner doesn't take a zone that has yet to appear for one that is gone", async () => {
  const { apple, cloud } = iPhone();
  const [address, joiner] = [await cloud.createSpace(), iPhone(apple, "two")];
  joiner.native.fetchChanges.mockRejectedValueOnce(refusal(["zoneNotFound"]));
  await expect(joiner.cloud.openSpace(address)).rejects.toMatchObject({ failure: "unreachable" });
  await joiner.cloud.openSpace(address);
  expect(await joiner.cloud.list({ address })).toEqual([]);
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
  await expect(cloud.closeSpace(address)).rejects.toMatchObject({ failure: "gone" });
  expect(native.deleteZone).not.toHaveBeenCalled();
});
