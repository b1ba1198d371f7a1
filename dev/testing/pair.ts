import type { Day } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { restoreFromCloud } from "@/store/lifecycle/restore";
import { selectOwnDates, selectPhotos } from "@/store/records/selectors";
import { syncNow } from "@/store/sync/syncNow";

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

/** Every photo and date of a phone's counter, ticked to come along. */
export function allBelongingsOf(phone: TestPhone, startDate: Day | null = null): Belongings {
  const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);
  return {
    startDate,
    photos: idsOf(phone.select(selectPhotos)),
    dates: idsOf(phone.select(selectOwnDates)),
  };
}

/** Has each open phone sync in turn, twice, as their timers would in the end. */
export async function syncAll(world: World, ...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) {
    await phone.dispatch(syncNow());
    await world.settle();
  }
}

/** Switches a phone off, and restores its owner's counter on a new one whose cloud is in the same state. */
export async function replacePhone(
  world: World,
  old: TestPhone,
  options: PhoneOptions = {},
): Promise<TestPhone> {
  old.switchOff();
  const { cloud, cloudAccount, platform } = old.inspect();
  const phone = await world.phone({ cloud, cloudAccount, platform, ...options });
  await phone.dispatch(restoreFromCloud());
  await world.settle();
  return phone;
}
