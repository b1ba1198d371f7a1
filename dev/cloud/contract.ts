import { describe, expect, test } from "vitest";

import type { CloudStore, Space } from "@/services/CloudStore";

interface CloudUnderTest {
  /** A new phone signed in to the account. */
  phone(account: string): CloudStore;
  /** Affects every phone. */
  become(condition: "off" | "full" | "unreachable"): void;
}

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

async function textAt(cloud: CloudStore, space: Space, name: string): Promise<string | null> {
  const bytes = await cloud.get(space, name);
  return bytes && new TextDecoder().decode(bytes);
}

/** What sync relies on, for every `CloudStore`. */
export function describeCloudStore(title: string, start: () => Promise<CloudUnderTest>): void {
  async function share(): Promise<{
    inviter: CloudStore;
    joiner: CloudStore;
    first: { address: string };
    second: { address: string };
  }> {
    const cloud = await start();
    const [inviter, joiner] = [cloud.phone("one"), cloud.phone("two")];
    const first = { address: await inviter.createSpace() };
    const second = { address: (await joiner.reserveAddress()) ?? first.address };
    await joiner.openSpace(first.address);
    await joiner.openSpace(first.address);
    return { inviter, joiner, first, second };
  }

  describe(title, () => {
    test("gives back every byte, and null for a missing item", async () => {
      const phone = (await start()).phone("one");
      const image = Uint8Array.from({ length: 1_500_000 }, (_, index) => index * 7);
      await phone.put("private", "a.photo_1-b", image);
      expect(
        Buffer.from(image).equals((await phone.get("private", "a.photo_1-b")) ?? bytesOf("")),
      ).toBe(true);
      expect(await phone.get("private", "missing")).toBeNull();
    });

    test("lists an item once, with a version that changes on each write", async () => {
      const phone = (await start()).phone("one");
      const first = await phone.put("private", "item", bytesOf("1"));
      const second = await phone.put("private", "item", bytesOf("2"), first.id);
      expect(second.version).not.toBe(first.version);
      expect(await phone.stat("private", "item", first.id)).toEqual(second);
      expect(await phone.stat("private", "missing")).toBeNull();
      expect(await phone.list("private")).toEqual([second]);
      expect(await textAt(phone, "private", "item")).toBe("2");
    });

    test("shows one account's phones each other's writes and removals, and another account nothing", async () => {
      const cloud = await start();
      const [old, replacement, stranger] = [
        cloud.phone("one"),
        cloud.phone("one"),
        cloud.phone("two"),
      ];
      const { id } = await old.put("private", "item", bytesOf("old"));
      await old.list("private");
      await replacement.put("private", "item", bytesOf("new"), id);
      expect(await textAt(old, "private", "item")).toBe("new");
      expect(await stranger.list("private")).toEqual([]);
      expect(await stranger.status()).not.toEqual(await old.status());

      await replacement.remove("private", "item");
      await replacement.remove("private", "item");
      expect(await old.get("private", "item")).toBeNull();
      expect(await old.list("private")).toEqual([]);
    });

    test("lets two members read what the other writes", async () => {
      const { inviter, joiner, first, second } = await share();
      await inviter.put(first, "one.note", bytesOf("hello"));
      const item = await joiner.put(second, "two.note", bytesOf("hi"));
      expect(await textAt(joiner, first, "one.note")).toBe("hello");
      expect(await inviter.list(second)).toContainEqual(item);
      expect(await textAt(inviter, second, "two.note")).toBe("hi");
      expect(await inviter.list("private")).toEqual([]);
    });

    test("says that a closed space is gone", async () => {
      const { inviter, joiner, first, second } = await share();
      await joiner.list(first);
      await inviter.closeSpace(first.address);
      await inviter.closeSpace(first.address);
      await expect(joiner.list(first)).rejects.toMatchObject({ failure: "gone" });
      await expect(joiner.stat(first, "one.note")).rejects.toMatchObject({ failure: "gone" });
      await expect(joiner.openSpace(first.address)).rejects.toMatchObject({ failure: "gone" });
      await joiner.closeSpace(second.address);
    });

    test("keeps the inviter's items when the joiner closes their part", async () => {
      const { inviter, joiner, first, second } = await share();
      await inviter.put(first, "one.note", bytesOf("hello"));
      await joiner.closeSpace(second.address);
      expect(await textAt(inviter, first, "one.note")).toBe("hello");
    });

    test.each(["off", "full", "unreachable"] as const)(
      "says that it is %s, never that a space is gone",
      async (failure) => {
        const cloud = await start();
        const phone = cloud.phone("one");
        const space = { address: await phone.createSpace() };
        cloud.become(failure);
        await expect(phone.put(space, "item", bytesOf("1"))).rejects.toMatchObject({ failure });
        if (failure === "off") expect(await phone.status()).toEqual({ state: "off" });
      },
    );
  });
}
