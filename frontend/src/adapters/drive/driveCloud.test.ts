import { describe, expect, test, onTestFinished } from "vitest";

import { leaveSharing } from "@/store/lifecycle/leave";
import { selectPartner } from "@/store/sharing/selectors";
import { syncNow } from "@/store/sync/syncNow";

import { folderAt } from "./address";
import { describeCloudStore } from "../../../../dev/cloud/contract";
import { DriveFault } from "../../../../dev/drive/DriveFault";
import { startDrive } from "../../../../dev/drive/startDrive";
import { createWorld } from "../../../../dev/testing";
import { pairedPhones } from "../../../../dev/testing/pair";

async function driveForTest() {
  const started = await startDrive();
  onTestFinished(started.stop);
  return started;
}

const bytesOf = (text) => new TextEncoder().encode(text);
const namesIn = (drive) => [...drive.files.values()].map(({ name }) => name);
const failing = (failure) => ({ name: "CloudError", failure });

async function startSharing() {
  const started = await driveForTest();
  const [alex, sam] = [started.phone("alex"), started.phone("sam")];
  const space = { address: await alex.createSpace() };
  const { id } = await alex.put(space, "note", bytesOf("hello"));
  return { ...started, alex, sam, space, id };
}

function failNext(drive, faults, { stage = "before", request = "" } = {}) {
  drive.interfere = (title, at) => {
    if (at === stage && title.startsWith(request) && faults.length > 0) throw faults.shift();
  };
}

describeCloudStore("Google Drive", async () => {
  const { drive, phone, stop } = await driveForTest();
  const become = {
    off: () => failNext(drive, Array(9).fill(new DriveFault(401, "authError"))),
    full: () => drive.fullAccounts.add("one"),
    unreachable: stop,
  };
  return { phone, become: (condition) => become[condition]() };
});

describe("authorization", () => {
  test("is off, and asks Drive nothing, until the user agrees", async () => {
    const { drive, phone, settingsOf } = await driveForTest();
    const google = settingsOf("alex").authorization;
    let agreed = false;
    const cloud = phone("alex", {
      authorization: {
        token: async (scopes) => (agreed ? google.token(scopes) : null),
        ask: async () => (agreed = true),
      },
    });
    expect(await cloud.status()).toEqual({ state: "off" });
    await expect(cloud.list("private")).rejects.toMatchObject(failing("off"));
    expect(drive.requests).toEqual([]);
    await cloud.turnOn();
    expect(await cloud.status()).toMatchObject({ state: "on" });
  });

  test("renews an expired token, and is still the same account", async () => {
    const { drive, alex, space } = await startSharing();
    const before = await alex.status();
    drive.grants.clear();
    expect(await alex.get(space, "note")).toEqual(bytesOf("hello"));
    expect(await alex.status()).toEqual(before);
    expect(drive.grants.size).toBe(1);
  });

  test("is out of reach, not off, when the phone can't get a token", async () => {
    const { phone } = await driveForTest();
    const authorization = { token: () => Promise.reject(new Error("NETWORK_ERROR")) };
    const status = phone("alex", { authorization }).status();
    await expect(status).rejects.toMatchObject(failing("unreachable"));
  });
});

describe("a busy Drive", () => {
  test("is asked once, since sync does the retrying", async () => {
    const { drive, phone } = await driveForTest();
    failNext(drive, Array(9).fill(new DriveFault(429, "rateLimitExceeded")));
    await expect(phone("alex").list("private")).rejects.toMatchObject(failing("unreachable"));
    expect(drive.requests).toHaveLength(1);
  });

  test("that refuses a burst of downloads is left alone for minutes", async () => {
    const { drive, sam, space, id } = await startSharing();
    drive.downloadsByKeyLeft = 0;
    await expect(sam.get(space, "note", id)).rejects.toMatchObject({
      failure: "unreachable",
      retryAfterMs: 120_000,
    });
  });
});

describe("files", () => {
  async function startWithTwins() {
    const { drive, phone } = await driveForTest();
    const phones = [phone("alex"), phone("alex")];
    for (const each of phones) await each.list("private");
    await phones[0].put("private", "item", bytesOf("older"));
    const item = await phones[1].put("private", "item", bytesOf("newer"));
    expect(namesIn(drive)).toEqual(["item", "item"]);
    return { drive, item, cloud: phone("alex") };
  }

  test("of one name count as the newest", async () => {
    const { item, cloud } = await startWithTwins();
    expect(await cloud.get("private", "item")).toEqual(bytesOf("newer"));
    expect(await cloud.stat("private", "item")).toEqual(item);
  });

  test("of one name are all removed", async () => {
    const { drive, cloud } = await startWithTwins();
    await cloud.remove("private", "item");
    expect(namesIn(drive)).toEqual([]);
  });

  test("are listed across pages", async () => {
    const { drive, alex, sam, space } = await startSharing();
    for (const name of "abcdef") await alex.put(space, name, bytesOf(name));
    drive.longestPage = 2;
    expect((await sam.list(space)).map(({ name }) => name).sort()).toEqual([..."abcdef", "note"]);
  });

  test("hold only the bytes of a view, whether made or replaced", async () => {
    const { alex } = await startSharing();
    for (const text of ["\r\n--\r\n\r\n", "second"]) {
      await alex.put("private", "item", bytesOf(`secret${text}secret`).subarray(6, -6));
      expect(await alex.get("private", "item")).toEqual(bytesOf(text));
    }
  });

  test("can be larger than one upload may be", async () => {
    const { alex } = await startSharing();
    let item;
    for (const filler of [1, 2]) {
      const photo = Buffer.alloc(6_000_000, filler);
      item = await alex.put("private", "photo", photo, item?.id);
      expect(await alex.list("private")).toEqual([item]);
      expect(photo.equals(await alex.get("private", "photo"))).toBe(true);
    }
  });

  test("are written again after another phone removed them", async () => {
    const { phone, alex, sam, space, id } = await startSharing();
    await sam.list(space);
    await phone("alex").remove(space, "note");
    await alex.put(space, "note", bytesOf("again"), id);
    expect(await sam.get(space, "note")).toEqual(bytesOf("again"));
  });

  test("cost one request each to list, read, write and remove", async () => {
    const { drive, alex, space, id } = await startSharing();
    drive.requests.length = 0;
    await alex.status();
    await alex.list(space);
    await alex.get(space, "note", id);
    await alex.stat(space, "note", id);
    await alex.put(space, "note", bytesOf("changed"), id);
    await alex.put(space, "another", bytesOf("new"));
    await alex.remove(space, "note", id);
    expect(drive.requests).toHaveLength(6);
  });
});

describe("a shared folder", () => {
  test("is not gone for being empty, but is once in the bin", async () => {
    const { drive, alex, sam, space } = await startSharing();
    await alex.remove(space, "note");
    expect(await sam.list(space)).toEqual([]);
    drive.files.get(folderAt(space.address).id).trashed = true;
    await expect(sam.list(space)).rejects.toMatchObject(failing("gone"));
  });

  test("can't be written once closed, or by the partner", async () => {
    const { alex, sam, space } = await startSharing();
    await expect(sam.put(space, "note", bytesOf("forged"))).rejects.toMatchObject(failing("gone"));
    await sam.closeSpace(space.address);
    expect(await alex.get(space, "note")).toEqual(bytesOf("hello"));
    await alex.closeSpace(space.address);
    await expect(alex.put(space, "note", bytesOf("late"))).rejects.toMatchObject(failing("gone"));
  });

  test.each([200, 404])("is not gone because a proxy's page says %i", async (status) => {
    const { inTheWay, sam, space } = await startSharing();
    await sam.status();
    inTheWay.use((_, response) => response.status(status).send("<h1>Sign in to Wi-Fi</h1>"));
    await expect(sam.list(space)).rejects.toMatchObject(failing("unreachable"));
  });

  test("is not gone because the API key is wrong", async () => {
    const { phone, space } = await startSharing();
    const listing = phone("sam", { apiKey: "revoked" }).list(space);
    await expect(listing).rejects.toMatchObject(failing("unreachable"));
  });

  test("is not left behind by an account that may not share", async () => {
    const { drive, phone } = await driveForTest();
    drive.allowsLinks = false;
    await expect(phone("work").createSpace()).rejects.toThrow("needs a personal account");
    expect(namesIn(drive)).toEqual([]);
  });

  test.each(["", "1/../about", "1/x' or name = 'index", "1/x/key\r\nHost: y"])(
    "is never asked for at the address %j",
    async (address) => {
      const { drive, phone } = await driveForTest();
      await expect(phone("sam").list({ address })).rejects.toMatchObject(failing("gone"));
      expect(drive.requests).toEqual([]);
    },
  );
});

describe("a pair's sync", () => {
  async function pairOnDrive() {
    const { drive, phone } = await driveForTest();
    const world = await createWorld({ server: true });
    world.cloud.storeFor = phone;
    const pair = await pairedPhones(world, { platform: "android" }, { platform: "android" });
    async function syncBoth() {
      for (const each of [pair.alex, pair.sam, pair.alex]) await each.dispatch(syncNow());
      await world.settle();
    }
    await syncBoth();
    return { ...pair, drive, syncBoth };
  }

  test("takes two metadata reads when nothing is new", async () => {
    const { drive, sam } = await pairOnDrive();
    drive.units = 0;
    await sam.dispatch(syncNow());
    expect(drive.units).toBe(10);
  });

  test("removes both folders once one of them leaves", async () => {
    const { drive, alex, sam, syncBoth } = await pairOnDrive();
    await alex.dispatch(leaveSharing());
    await syncBoth();
    await syncBoth();
    expect(sam.select(selectPartner)).toBeNull();
    expect([...drive.files.values()].filter(({ space }) => space === "drive")).toEqual([]);
  });
});
