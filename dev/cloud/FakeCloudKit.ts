import { hex, utf8 } from "@scure/base";

import { CloudError, type Space } from "@/services/CloudStore";

import { type Folder, MemoryCloud, type StoredItem } from "./MemoryCloud";
import type { CloudKit, Zone, ZoneChanges } from "../../frontend/modules/cloud-kit/CloudKit";
import { intercept } from "../phone/intercept";

/** The raw values of `CKError.Code`. */
const CODES = {
  partialFailure: 2,
  networkUnavailable: 3,
  requestRateLimited: 7,
  notAuthenticated: 9,
  unknownItem: 11,
  invalidArguments: 12,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  userDeletedZone: 28,
  accountTemporarilyUnavailable: 36,
};

export function refusal(codes: (keyof typeof CODES)[], retryAfterSeconds = 0): Error {
  const code = `CKError ${codes.map((name) => CODES[name]).join()} ${retryAfterSeconds.toFixed(1)}`;
  return Object.assign(new Error(codes.join()), { code });
}

/** Stands in for our native module and Apple's servers, as their documentation describes them. */
export class FakeCloudKit {
  condition: "on" | "off" | "unreachable" = "on";
  /** How many records one page of changes holds. */
  pageSize = 200;
  /** By change token, each record's version as its holder has been told. */
  private readonly told: Map<string, string>[] = [];

  /** Each zone is a folder of `cloud`. */
  constructor(readonly cloud = new MemoryCloud()) {}

  /** The native module of a phone that is signed in to whatever `account` gives at each call. */
  moduleFor(account: () => string): CloudKit {
    const { cloud } = this;
    const userId = (): string => `_${hex.encode(utf8.decode(account()))}`;
    const addressOf = ({ name, owner = userId() }: Zone): string =>
      name === "private" ? `private/${account()}` : `shared/${owner}/${name}`;
    const spaceOf = (zone: Zone): Space =>
      zone.name === "private" ? "private" : { address: addressOf(zone) };
    const enter = (zone: Zone): Folder => {
      const folder = cloud.folders.get(addressOf(zone));
      if (!folder || (zone.owner && !folder.guests.has(account()))) throw refusal(["zoneNotFound"]);
      return folder;
    };
    const recordIn = (zone: Zone, name: string): StoredItem => {
      const item = enter(zone).items.get(name);
      if (!item) throw refusal(["unknownItem"]);
      return item;
    };

    const calls: CloudKit = {
      account: async () => (this.condition === "off" ? null : userId()),
      saveZone: async (zone) => void cloud.folder(addressOf(zone), account()),
      async deleteZone(zone) {
        if (!cloud.folders.delete(addressOf(zone))) throw refusal(["zoneNotFound"]);
      },
      async saveRecord(zone, name, bytes) {
        enter(zone);
        const store = cloud.storeFor(account());
        return (await store.put(spaceOf(zone), name, bytes).catch(asQuotaRefusal)).version;
      },
      fetchRecord: async (zone, name) => recordIn(zone, name).bytes,
      fetchVersion: async (zone, name) => recordIn(zone, name).version,
      deleteRecord: async (zone, name) => void enter(zone).items.delete(name),
      fetchChanges: async (zone, token) => this.changesIn(enter(zone), token),
      async shareZone(zone) {
        if (cloud.fullAccounts.has(enter(zone).owner)) throw refusal(["quotaExceeded"]);
        return `https://icloud.invalid/${addressOf(zone)}`;
      },
      async acceptShare(link) {
        const folder = cloud.folders.get(new URL(link).pathname.slice(1));
        if (!folder) throw refusal(["unknownItem"]);
        if (folder.owner === account()) throw refusal(["invalidArguments"]);
        folder.guests.add(account());
      },
      leaveShare: async (zone) => void enter(zone).guests.delete(account()),
      subscribe: async () => undefined,
    };
    return intercept(calls, async (call, args, method) => {
      if (this.condition === "unreachable") throw refusal(["networkUnavailable"]);
      if (this.condition === "off" && method !== "account") throw refusal(["notAuthenticated"]);
      return call(...args);
    });
  }

  private changesIn({ items }: Folder, token: string | null): ZoneChanges {
    const told = new Map(token === null ? [] : this.told[Number(token)]);
    const news = [...items.values()].filter(({ name, version }) => told.get(name) !== version);
    const changed = news.slice(0, this.pageSize).map(({ name, version }) => ({ name, version }));
    const removed = [...told.keys()].filter((name) => !items.has(name));
    for (const { name, version } of changed) told.set(name, version);
    for (const name of removed) told.delete(name);
    const hasMore = news.length > changed.length;
    return { changed, removed, hasMore, token: String(this.told.push(told) - 1) };
  }
}

function asQuotaRefusal(error: unknown): never {
  throw error instanceof CloudError ? refusal(["partialFailure", "quotaExceeded"]) : error;
}
