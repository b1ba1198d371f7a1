import { CloudError, type CloudStore, type Space, type SpaceAddress } from "@/services/CloudStore";
import type { Services } from "@/services/Services";

import { on, patiently } from "./cloudKitFaults";
import { type Listing, NO_LISTING, refreshListing } from "./zoneListing";
import type { CloudKit, Zone } from "../../../modules/cloud-kit/CloudKit";

const PRIVATE_ZONE: Zone = { name: "private" };

/** Sets our records apart from a zone's share, and keeps a name from starting with `_`. */
const ITEM = "item.";

/** A space is a zone. A shared one lives in the inviter's iCloud, and opens to whoever has its link. */
export function createICloud(
  cloudKit: CloudKit,
  {
    device,
    log,
    random,
  }: Pick<Services, "log" | "random"> & { device: Pick<Services["device"], "openSettings"> },
): CloudStore {
  // Both go by account too, which can change at any moment.
  const listings = new Map<string, Listing>();
  const subscribed = new Set<string>();

  async function signedIn(): Promise<string> {
    const account = await cloudKit.account();
    if (!account) throw new CloudError("off");
    return account;
  }

  /** The private zone is made by its first write. A shared zone that is missing is gone for good. */
  function within<Result>(
    space: Space,
    call: (zone: Zone, account: string) => Promise<Result>,
    withNoPrivateZone: () => Result | Promise<Result>,
  ): Promise<Result> {
    return patiently(async () => {
      const account = await signedIn();
      if (space === "private") {
        return call(PRIVATE_ZONE, account).catch(on(["noZone"], withNoPrivateZone));
      }
      const zone = zoneAt(space.address, account);
      return call(zone, account).catch(on(["noZone"], (cause) => reportGone(account, cause)));
    });
  }

  /** A zone is also missing to an account that signed in during the call. */
  async function reportGone(account: string, cause: unknown): Promise<never> {
    throw new CloudError((await signedIn()) === account ? "gone" : "unreachable", { cause });
  }

  async function enter(inviter: SpaceAddress): Promise<void> {
    const [account, { link, ...zone }] = [await signedIn(), partsOf(inviter)];
    // A couple may have one Apple Account between them, which can't accept its own share.
    if (zone.owner === account) return;
    await cloudKit
      .acceptShare(link)
      .catch(on(["noItem", "noZone"], (cause) => reportGone(account, cause)));
    // The zone can appear some time after its share is accepted, and until then it looks gone.
    await cloudKit.fetchChanges(zone, null);
  }

  async function subscribeOnce(key: string, zone: Zone): Promise<void> {
    if (subscribed.has(key)) return;
    await cloudKit.subscribe(zone).then(
      () => subscribed.add(key),
      (error) => log.error("Subscribing to iCloud's changes failed", error),
    );
  }

  return {
    name: "iCloud",
    async status() {
      const account = await patiently(() => cloudKit.account().catch(on(["off"], () => null)));
      return account ? { state: "on", account } : { state: "off" };
    },
    turnOn: () => device.openSettings(),
    put(space, name, bytes) {
      const save = (zone: Zone): Promise<string> => cloudKit.saveRecord(zone, ITEM + name, bytes);
      return within(space, save, () =>
        cloudKit.saveZone(PRIVATE_ZONE).then(() => save(PRIVATE_ZONE)),
      );
    },
    get: (space, name) =>
      within(
        space,
        (zone) => cloudKit.fetchRecord(zone, ITEM + name).catch(on(["noItem"], () => null)),
        () => null,
      ),
    remove: (space, name) =>
      within(
        space,
        (zone) => cloudKit.deleteRecord(zone, ITEM + name).catch(on(["noItem"], () => undefined)),
        () => undefined,
      ),
    async list(space) {
      const refresh = async (zone: Zone, account: string): Promise<Listing> => {
        const key = `${account} ${zone.name}`;
        const known = listings.get(key) ?? NO_LISTING;
        // After a failure the zone may have been made anew, so the next listing starts over.
        listings.delete(key);
        const listing = await refreshListing(cloudKit, zone, known);
        listings.set(key, listing);
        if (space !== "private") await subscribeOnce(key, zone);
        return listing;
      };
      const { versions } = await within(space, refresh, () => NO_LISTING);
      return [...versions]
        .filter(([name]) => name.startsWith(ITEM))
        .map(([name, version]) => ({ name: name.slice(ITEM.length), version }));
    },
    // A subscription speaks by silent push, and every silent push already runs a sync.
    onChange: () => () => undefined,
    async createSpace() {
      const zone = { name: `shared-${random.uuid()}` };
      const owner = await patiently(signedIn);
      await patiently(() => cloudKit.saveZone(zone));
      return [owner, zone.name, await patiently(() => cloudKit.shareZone(zone))].join(" ");
    },
    reserveAddress: async () => null,
    openSpace: (inviter) => patiently(() => enter(inviter), ["busy", "noZone"]),
    closeSpace: (own) =>
      patiently(async () => {
        const zone = zoneAt(own, await signedIn());
        const closing = zone.owner ? cloudKit.leaveShare(zone) : cloudKit.deleteZone(zone);
        await closing.catch(on(["noItem", "noZone"], () => undefined));
      }),
  };
}

function partsOf(address: SpaceAddress): Record<"owner" | "name" | "link", string> {
  // It comes from the partner's phone, and CloudKit ends the app over a malformed name.
  const [, owner, name, link] = /^(\w{1,99}) (shared-[\w-]{1,99}) (https:\S+)$/.exec(address) ?? [];
  if (!owner || !name || !link) throw new Error("The address is not one of iCloud's");
  return { owner, name, link };
}

function zoneAt(address: SpaceAddress, account: string): Zone {
  const { owner, name } = partsOf(address);
  return owner === account ? { name } : { name, owner };
}
