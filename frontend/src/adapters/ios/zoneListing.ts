import { on } from "./cloudKitFaults";
import type { CloudKit, Zone } from "../../../modules/cloud-kit/CloudKit";

/** Each record's version by its name, as of a change token. */
export interface Listing {
  versions: ReadonlyMap<string, string>;
  token: string | null;
}

export const NO_LISTING: Listing = { versions: new Map(), token: null };

/** Brings a listing up to date by asking only for what changed since. */
export function refreshListing(cloudKit: CloudKit, zone: Zone, known: Listing): Promise<Listing> {
  async function readOn(from: Listing): Promise<Listing> {
    const { changed, removed, token, hasMore } = await cloudKit.fetchChanges(zone, from.token);
    const versions = new Map(from.versions);
    for (const name of removed) versions.delete(name);
    for (const { name, version } of changed) versions.set(name, version);
    return hasMore ? readOn({ versions, token }) : { versions, token };
  }

  return readOn(known).catch(on(["staleToken"], () => readOn(NO_LISTING)));
}
