import { digest } from "./digest";
import type { Entry } from "../records/ledger";
import { type MemberId, PERSONAL_TABLES } from "../records/model";

/** Records travel in a few bundles, so that an edit moves little and a new phone asks seldom. */
interface Bundle {
  number: number;
  /** Changes whenever a record in the bundle does. */
  edition: string;
  entries: Entry[];
}

const BUNDLE_COUNT = 16;

export function bundlesOf(entries: readonly Entry[]): Bundle[] {
  const groups = Array.from({ length: BUNDLE_COUNT }, (): Entry[] => []);
  for (const entry of entries) groups[bundleNumber(entry[1])]?.push(entry);
  return groups.flatMap((group, number) =>
    group.length > 0 ? { number, edition: digest(group.map(stampsOf).sort()), entries: group } : [],
  );
}

/** Whether a record may pass between these members. An earlier partner's never does. */
export function isSharedBetween(members: readonly MemberId[], [table, id]: Entry): boolean {
  return table === "members" ? members.includes(id) : !PERSONAL_TABLES.includes(table);
}

function bundleNumber(id: string): number {
  return [...id.slice(-4)].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % BUNDLE_COUNT;
}

/** Every change brings a record a stamp that it didn't have. */
function stampsOf([table, id, row]: Entry): string {
  const stamps = new Set(Object.values(row.fields).map(([stamp]) => stamp));
  return [table, id, row.deleted, ...[...stamps].sort()].join();
}
