import { isStamp, type Stamp, ZERO_STAMP } from "@/domain/records/stamp";

import { readIfWhole } from "./pageIndex";
import type { Shelf } from "../storage/shelf";

const KEY = "notes/era";

/** When an import last replaced the notes. The private copy of an earlier era is never read. */
export async function readEra(shelf: Shelf): Promise<Stamp> {
  return (await readIfWhole(shelf, KEY, isStamp)) ?? ZERO_STAMP;
}

export function writeEra(shelf: Shelf, era: Stamp): Promise<void> {
  return shelf.write({ [KEY]: era });
}
