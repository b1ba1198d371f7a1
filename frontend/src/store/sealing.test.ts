import { describe, expect, test } from "vitest";

import { newKey, seal, unseal } from "./sealing";
import { nodeCipher, seededRandomness } from "../../../dev/testing/crypto";

const random = seededRandomness("sealing");
const under = { key: newKey(random), name: "records_3", author: "alex" };
const plain = new TextEncoder().encode("Meet me at nine 👩‍❤️‍👨");
const sealed = await seal(nodeCipher, under, plain);

describe("a sealed item", () => {
  test("opens whole", async () => {
    expect(new Uint8Array(await unseal(nodeCipher, under, sealed))).toEqual(plain);
  });

  test("shows nothing of itself, and never looks the same twice", async () => {
    expect(Buffer.from(sealed).includes("Meet")).toBe(false);
    expect(await seal(nodeCipher, under, plain)).not.toEqual(sealed);
  });

  test("won't open with any one bit flipped", async () => {
    for (let bit = 0; bit < sealed.length * 8; bit++) {
      const flipped = sealed.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte));
      await expect(unseal(nodeCipher, under, flipped)).rejects.toThrow();
    }
  });

  test("won't open cut to any length, or with a byte added", async () => {
    for (let length = 0; length < sealed.length; length++) {
      await expect(unseal(nodeCipher, under, sealed.slice(0, length))).rejects.toThrow();
    }
    await expect(unseal(nodeCipher, under, Uint8Array.of(...sealed, 0))).rejects.toThrow();
  });

  test.each([
    ["another key", { key: newKey(random) }],
    ["another name", { name: "records_4" }],
    ["another author", { author: "sam" }],
    ["the same letters split differently", { name: "records_3a", author: "lex" }],
  ])("won't open under %s", async (_, other) => {
    await expect(unseal(nodeCipher, { ...under, ...other }, sealed)).rejects.toThrow();
  });
});
