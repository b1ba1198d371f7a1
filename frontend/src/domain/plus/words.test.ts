import { expect, test } from "vitest";

import { translator } from "@/locales";

import { describeEntitlement } from "./words";

const reader = { now: Date.parse("2026-06-15"), locale: "en-GB", timeZone: "UTC" };
const yearly = { plan: "yearly", expiresAt: Date.parse("2026-06-22"), willRenew: true };
const lifetime = { plan: "lifetime", expiresAt: null, willRenew: false };

test.each([
  [yearly, "Yearly plan, renews on 22 June 2026"],
  [{ ...yearly, plan: "monthly", willRenew: false }, "Monthly plan, ends on 22 June 2026"],
  [{ ...yearly, expiresAt: reader.now }, "Yearly plan, was due to renew on 15 June 2026"],
  [{ ...yearly, isTrial: true }, "Yearly plan, first payment on 22 June 2026"],
  [{ ...yearly, isTrial: true, willRenew: false }, "Free trial, ends on 22 June 2026"],
  [lifetime, "Lifetime plan, nothing more to pay"],
  [{ ...lifetime, isStillSubscribed: true }, "Lifetime plan"],
])("%j reads %s", (held, line) => {
  expect(translator("en-GB")(describeEntitlement(held, reader).message)).toBe(line);
});
