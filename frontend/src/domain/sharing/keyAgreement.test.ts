import { hkdfSync } from "node:crypto";

import { expect, test } from "vitest";

import { agree, publicKeyOf } from "./keyAgreement";

const fromHex = (digits: string) => Buffer.from(digits, "hex");

// RFC 7748, section 6.1.
const ALICE = fromHex("77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a").toString(
  "base64",
);
const BOB = fromHex("5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb").toString(
  "base64",
);
const SECRET = fromHex("4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742");

const STRANGER = Buffer.alloc(32, 7).toString("base64");
const SHARED_ID = "0123456789abcdef0123456789abcdef";

test("both phones derive the same pair key and safety number", () => {
  const context = JSON.stringify(["sincewe/pair/1", ...[ALICE, BOB].map(publicKeyOf).sort()]);
  const expected = hkdfSync("sha256", SECRET, fromHex(SHARED_ID), context, 32);

  const agreement = agree(ALICE, publicKeyOf(BOB), SHARED_ID);
  expect(agreement.pairKey).toBe(Buffer.from(expected).toString("base64"));
  expect(agreement.safetyNumber).toMatch(/^\d{40}$/);
  expect(agree(BOB, publicKeyOf(ALICE), SHARED_ID)).toEqual(agreement);
});

test("keys swapped on the way show as different safety numbers", () => {
  const [alices, bobs] = [ALICE, BOB].map((own) => agree(own, publicKeyOf(STRANGER), SHARED_ID));
  expect(alices?.safetyNumber).not.toBe(bobs?.safetyNumber);
});

test("a public key that would make the secret known to all is refused", () => {
  expect(() => agree(ALICE, Buffer.alloc(32).toString("base64"), SHARED_ID)).toThrow("is unusable");
});
