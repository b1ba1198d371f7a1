import { expect } from "@playwright/test";

import type { BrowserPhoneOptions, BrowserWorld } from "./BrowserWorld";
import type { Phone } from "./phone";

/** Pairs two open phones through the real invite flow, without touching their screens. */
export async function pair(inviter: Phone, joiner: Phone): Promise<void> {
  await joiner.join(await inviter.invite("Alex"), "Sam");
  for (const phone of [inviter, joiner]) {
    await settled(phone);
    await phone.skipFirstMinutes();
    await settled(phone);
  }
}

/** Two new phones that share Alex's counter, each on its `route` or on Home. */
export async function pairedPhones(
  world: BrowserWorld,
  alexs: BrowserPhoneOptions = {},
  { route, ...sams }: BrowserPhoneOptions = {},
): Promise<{ alex: Phone; sam: Phone }> {
  const alex = await world.phone(alexs.couple ? alexs : { counter: {}, ...alexs });
  const sam = await world.phone(sams);
  await pair(alex, sam);
  await sam.page.waitForURL("/");
  await sam.open(route);
  return { alex, sam };
}

function settled(phone: Phone): Promise<void> {
  return expect.poll(() => isSettledIn(phone), { timeout: 30_000 }).toBe(true);
}

async function isSettledIn(phone: Phone): Promise<boolean> {
  const state = await phone.storeState();
  if (state?.sharing.keyring.pairing.stage !== "paired") return false;
  return state.relay.joined && state.sync.covered === state.sync.requested;
}
