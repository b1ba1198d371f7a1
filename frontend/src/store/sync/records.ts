import isEqual from "fast-deep-equal";

import { DamagedData, pack, unpack } from "@/domain/envelope";
import { entriesOf, type Entry, type Ledger, ledgerOf } from "@/domain/records/ledger";
import { merge } from "@/domain/records/merge";
import { isValidEntry } from "@/domain/records/validate";
import { bundlesOf } from "@/domain/sync/bundles";

import { selectLedger } from "../records/selectors";
import { mergeRecords } from "../records/thunks";
import type { Thunk } from "../types";
import type { CloudFolder } from "./CloudFolder";

export const RECORDS_PREFIX = "records-";

/** Whether a record belongs in a space. */
export type Scope = (entry: Entry) => boolean;

export const EVERYTHING: Scope = () => true;

export function takeRecords(folder: CloudFolder, scope: Scope): Thunk {
  return (dispatch, getState) =>
    takeBundles(folder, scope, selectLedger(getState()), (records) =>
      dispatch(mergeRecords(records)),
    );
}

export async function readRecords(folder: CloudFolder, scope: Scope): Promise<Ledger> {
  let ledger: Ledger = {};
  await takeBundles(folder, scope, {}, async (records) => {
    ledger = merge(ledger, records);
  });
  return ledger;
}

export async function publishRecords(
  folder: CloudFolder,
  ledger: Ledger,
  scope: Scope,
): Promise<void> {
  for (const { number, edition, entries } of bundlesOf(entriesOf(ledger).filter(scope))) {
    await folder.publish(RECORDS_PREFIX + number, edition, async () => pack(entries));
  }
}

function takeBundles(
  folder: CloudFolder,
  scope: Scope,
  known: Ledger,
  keep: (records: Ledger) => Promise<void>,
): Promise<void> {
  // Most of a bundle is already here, and comparing costs far less than validating.
  const isNews = (entry: unknown): boolean =>
    !Array.isArray(entry) || !isEqual(known[String(entry[0])]?.[String(entry[1])], entry[2]);

  return folder.takeChanged(RECORDS_PREFIX, async (bytes) => {
    const news = unpack<unknown[]>(bytes, Array.isArray).filter(isNews);
    const valid = news.filter(isValidEntry);
    await keep(ledgerOf(valid.filter(scope)));
    if (valid.length < news.length) throw new DamagedData("A record breaks its rules");
  });
}
