import type { TestPhone } from "./TestPhone";
import type { World } from "./World";
import type { PhoneOptions } from "../phone/PhoneOptions";

/** Pairs two open phones through the real invite flow, so the world needs its server. */
export async function pair(world: World, inviter: TestPhone, joiner: TestPhone): Promise<void> {
  await joiner.join(await inviter.invite("Alex"), "Sam");
  await world.settle();
}

/** Two new phones that share Alex's counter, at rest and both in the relay's room. */
export async function pairedPhones(
  world: World,
  alexs: PhoneOptions = {},
  sams: PhoneOptions = {},
): Promise<{ alex: TestPhone; sam: TestPhone }> {
  const alex = await world.phone({ counter: {}, ...alexs });
  const sam = await world.phone(sams);
  await pair(world, alex, sam);
  return { alex, sam };
}
