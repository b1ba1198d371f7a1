import {
  CloudError,
  type CloudItem,
  type CloudStore,
  type Space,
  type SpaceAddress,
} from "@/services/CloudStore";
import type { Services } from "@/services/Services";

import { on, throwCloudError } from "./cloudKitFaults";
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
  async function signedIn(): Promise<string> {
    const account = await cloudKit.account().catch(throwCloudError);
    if (!account) throw new CloudError("off");
    return account;
  }

  /** The private zone is made by its first write. A shared zone that is missing is gone for good. */
  async function within<Result>(
    space: Space,
    call: (zone: Zone) => Promise<Result>,
    withNoPrivateZone: () => Result | Promise<Result>,
  ): Promise<Result> {
    const account = await signedIn();
    if (space === "private") {
      return call(PRIVATE_ZONE)
        .catch(on(["noZone"], withNoPrivateZone))
        .catch(throwCloudError);
    }
    const zone = zoneAt(space.address, account);
    return call(zone)
      .catch(on(["noZone"], (cause) => reportGone(account, cause)))
      .catch(on(["full"], (cause) => throwCloudError(cause, zone.owner ? "partner_full" : "full")))
      .catch(throwCloudError);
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
    await subscribe(zone);
  }

  /** iCloud keeps a subscription for the account, so it serves a later phone too. Sync works without. */
  function subscribe(zone: Zone): Promise<void> {
    return cloudKit
      .subscribe(zone)
      .catch((error) => log.error("Subscribing to iCloud's changes failed", error));
  }

  async function listFrom(
    zone: Zone,
    since: string | null = null,
  ): Promise<Map<string, string | null>> {
    const { changed, removed, token, hasMore } = await cloudKit.fetchChanges(zone, since);
    return new Map([
      ...removed.map((name) => [name, null] as const),
      ...changed.map(({ name, version }) => [name, version] as const),
      ...(hasMore ? await listFrom(zone, token) : []),
    ]);
  }

  async function share(): Promise<SpaceAddress> {
    const [owner, zone] = [await signedIn(), { name: `shared-${random.uuid()}` }];
    await cloudKit.saveZone(zone);
    await subscribe(zone);
    return [owner, zone.name, await cloudKit.shareZone(zone)].join(" ");
  }

  return {
    name: "iCloud",
    async status() {
      const account = await cloudKit
        .account()
        .catch(on(["off"], () => null))
        .catch(throwCloudError);
      return account ? { state: "on", account } : { state: "off" };
    },
    turnOn: () => device.openSettings(),
    put(space, name, bytes) {
      const save = async (zone: Zone): Promise<CloudItem> => ({
        name,
        version: await cloudKit.saveRecord(zone, ITEM + name, bytes),
      });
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
    stat: (space, name) =>
      within(
        space,
        (zone) =>
          cloudKit.fetchVersion(zone, ITEM + name).then(
            (version) => ({ name, version }),
            on(["noItem"], () => null),
          ),
        () => null,
      ),
    remove: (space, name) =>
      within(
        space,
        (zone) => cloudKit.deleteRecord(zone, ITEM + name).catch(on(["noItem"], () => undefined)),
        () => undefined,
      ),
    async list(space) {
      const versions = await within(space, listFrom, () => new Map<string, string>());
      return [...versions].flatMap(([name, version]) =>
        version && name.startsWith(ITEM) ? { name: name.slice(ITEM.length), version } : [],
      );
    },
    // A subscription speaks by silent push, and every silent push already runs a sync.
    createSpace: () => share().catch(throwCloudError),
    reserveAddress: async () => null,
    openSpace: (inviter) => enter(inviter).catch(throwCloudError),
    async closeSpace(own) {
      const zone = zoneAt(own, await signedIn());
      const closing = zone.owner ? cloudKit.leaveShare(zone) : cloudKit.deleteZone(zone);
      await closing.catch(on(["noItem", "noZone"], () => undefined)).catch(throwCloudError);
    },
  };
}

function partsOf(address: SpaceAddress): Record<"owner" | "name" | "link", string> {
  // It comes from the partner's phone, and CloudKit ends the app over a malformed name.
  const [, owner, name, link] = /^(\w{1,99}) (shared-[\w-]{1,99}) (https:\S+)$/.exec(address) ?? [];
  if (!owner || !name || !link) throw new CloudError("gone", { cause: "Not an address on iCloud" });
  return { owner, name, link };
}

function zoneAt(address: SpaceAddress, account: string): Zone {
  const { owner, name } = partsOf(address);
  return owner === account ? { name } : { name, owner };
}
