import { Problem } from "@/domain/Problem";
import { adoptKeyring } from "@/domain/sharing/adoptKeyring";
import type { Claim } from "@/domain/sync/activeDevice";
import { type CatalogEntry, isEmptyCatalog } from "@/domain/sync/catalog";
import { msg } from "@/locales";

import { type CloudCopy, privateFolder } from "./cloudCopy";
import { privateReplica } from "./privateReplica";
import { identityOf, summarizeCopy, switchTo } from "../counters/copies";
import { countMediaNotes } from "../notes/freeMedia";
import { markUndelivered } from "../notes/storage/outbox";
import { changeRoot } from "../records/root";
import { selectRoot } from "../records/selectors";
import { nextStamp } from "../records/thunks";
import { pullChunks } from "../replication/pull";
import type { Round } from "../replication/Round";
import { changeKeyring } from "../sharing/keyring";
import { storageOf } from "../storage/CounterStorage";
import { copiesIn, type Identity, type Root } from "../storage/root";
import type { Thunk } from "../types";

export const UNREADABLE_COPY = msg(
  "The counter in your cloud can't be read. Open SinceWe on your other phone, or import a backup.",
);

/** Enough to fill the Notes screen. Sync brings the rest. */
const FIRST_PAGES = 3;

/**
 * Makes the cloud's counters and keys this phone's, and stores its claim to the space in the same
 * write. A copy that the phone already has is merged, and any other that it had becomes an earlier counter.
 */
export function adoptCatalog(round: Round, copy: CloudCopy, claim: Claim): Thunk {
  return async (dispatch, getState, extra) => {
    const { catalog } = copy;
    const here = copiesIn(selectRoot(getState()));
    const identify = (entry: CatalogEntry): Identity =>
      here.find(({ copyId }) => copyId === entry.copyId) ?? identityOf(entry);
    const current = catalog.current && identify(catalog.current);
    if (current) await dispatch(pullFirstScreens(round, copy, current));

    for (const entry of [...catalog.earlier, ...(catalog.current ? [catalog.current] : [])]) {
      await dispatch(
        markUndelivered(storageOf(extra, identify(entry).storageId), entry.undelivered),
      );
    }
    await dispatch(countMediaNotes(catalog.freeMediaNotes));
    const situation = {
      account: round.account,
      at: dispatch(nextStamp()),
      keepsOwn: isEmptyCatalog(catalog),
    };
    await dispatch(changeKeyring((ours) => adoptKeyring(ours, catalog.keyring, situation)));

    const alongside = ({ earlier, devices }: Root): Partial<Root> => ({
      earlier: [
        ...earlier,
        ...catalog.earlier.map(identify).filter((each) => !here.includes(each)),
      ],
      devices: { ...devices, [round.account]: { ...claim, adopted: copy.version } },
    });
    await dispatch(current ? switchTo(current, alongside) : changeRoot(alongside));
  };
}

/** The counter's records and its newest notes. */
function pullFirstScreens(round: Round, { index, format1 }: CloudCopy, into: Identity): Thunk {
  return async (dispatch, _, { cipher }) => {
    const named = (kind: string): string[] =>
      index.unmerged.filter((name) => name.startsWith(`${into.copyId}/${kind}`)).sort();
    const pull = { round, cipher, index, folder: privateFolder(round), isOwn: true };
    await pullChunks(
      pull,
      [...named("records"), ...named("notes").slice(-FIRST_PAGES)],
      dispatch(privateReplica([into])),
    );
    if (format1) await dispatch(format1.mergeRecordsInto(into.storageId));
    if (!(await dispatch(summarizeCopy(into)))) throw new Problem(UNREADABLE_COPY);
  };
}
