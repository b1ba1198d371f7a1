import type { Bytes } from "@/domain/bytes";

import type { CloudKit, Zone } from "../../frontend/modules/cloud-kit/CloudKit";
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

/** Small, so that a listing of a few items already takes several pages. */
const PAGE = 2;
const SHARE = "cloudkit.zoneshare";

interface StoredZone {
  owner: string;
  guests: Set<string>;
  /** A deleted record stays, with no bytes, for the change feed. */
  records: Map<string, { serial: number; bytes: Bytes | null }>;
}

export function refusal(codes: (keyof typeof CODES)[], retryAfterSeconds = 0): Error {
  const code = `CKError ${codes.map((name) => CODES[name]).join()} ${retryAfterSeconds.toFixed(1)}`;
  return Object.assign(new Error(codes.join()), { code });
}

/** Stands in for our native module and Apple's servers, as their documentation describes them. */
export class FakeCloudKit {
  condition: "on" | "off" | "full" | "unreachable" = "on";
  /** By `OWNER/NAME`. */
  readonly zones = new Map<string, StoredZone>();
  private serial = 0;

  /** The native module of a phone that is signed in to whatever `account` gives at each call. */
  moduleFor(account: () => string): CloudKit {
    const pathOf = ({ name, owner = account() }: Zone): string => `${owner}/${name}`;
    const enter = (zone: Zone): StoredZone => {
      const stored = this.zones.get(pathOf(zone));
      if (!stored || (zone.owner && !stored.guests.has(account()))) throw refusal(["zoneNotFound"]);
      return stored;
    };
    const write = (zone: Zone, name: string, bytes: Bytes | null): string => {
      if (bytes && this.condition === "full") throw refusal(["partialFailure", "quotaExceeded"]);
      enter(zone).records.set(name, { serial: (this.serial += 1), bytes });
      return String(this.serial);
    };

    const calls: CloudKit = {
      account: async () => (this.condition === "off" ? null : account()),
      saveZone: async (zone) => {
        const empty = { owner: account(), guests: new Set<string>(), records: new Map() };
        this.zones.set(pathOf(zone), this.zones.get(pathOf(zone)) ?? empty);
      },
      deleteZone: async (zone) => {
        if (!this.zones.delete(pathOf(zone))) throw refusal(["zoneNotFound"]);
      },
      saveRecord: async (zone, name, bytes) => write(zone, name, bytes.slice()),
      async fetchRecord(zone, name) {
        const bytes = enter(zone).records.get(name)?.bytes;
        if (!bytes) throw refusal(["unknownItem"]);
        return bytes;
      },
      deleteRecord: async (zone, name) => void write(zone, name, null),
      async fetchChanges(zone, token) {
        const since = [...enter(zone).records]
          .map(([name, record]) => ({ name, ...record }))
          .filter(({ serial }) => serial > Number(token))
          .sort((a, b) => a.serial - b.serial);
        const page = since.slice(0, PAGE);
        return {
          changed: page.flatMap(({ name, serial, bytes }) =>
            bytes ? { name, version: String(serial) } : [],
          ),
          removed: page.flatMap(({ name, bytes }) => (bytes ? [] : name)),
          token: String(page.at(-1)?.serial ?? Number(token)),
          hasMore: since.length > PAGE,
        };
      },
      async shareZone(zone) {
        write(zone, SHARE, new Uint8Array());
        return `https://icloud.invalid/${pathOf(zone)}`;
      },
      acceptShare: async (link) => {
        const zone = this.zones.get(new URL(link).pathname.slice(1));
        if (!zone?.records.has(SHARE)) throw refusal(["unknownItem"]);
        if (zone.owner === account()) throw refusal(["invalidArguments"]);
        zone.guests.add(account());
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
}
