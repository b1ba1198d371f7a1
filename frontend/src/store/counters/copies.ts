import { hex } from "@scure/base";
import { millisecondsInWeek } from "date-fns/constants";

import { dayAt } from "@/domain/calendar";
import { latestStampIn } from "@/domain/records/ledger";
import { photoFile } from "@/domain/records/photoFile";
import { exists } from "@/domain/records/read";
import { instantOf, ZERO_STAMP } from "@/domain/records/stamp";
import { carryOver, type Move } from "@/domain/sharing/carryOver";
import { type CopyIds, type CounterSummary, summarizeCounter } from "@/domain/sync/catalog";
import type { Randomness } from "@/services/Randomness";

import { memoize } from "../memoize";
import { withNoteStore } from "../notes/storage/saveNotes";
import { changeRoot } from "../records/root";
import {
  selectCounter,
  selectIdentity,
  selectLedger,
  selectMemberId,
  selectMemories,
} from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentStorage, mergeRecords, nextStamp } from "../records/thunks";
import { selectLeaveTasks, selectMembership } from "../sharing/selectors";
import { storageOf } from "../storage/CounterStorage";
import type { Identity, Root } from "../storage/root";
import { storedRecords } from "../storage/storedRecords";
import type { Thunk } from "../types";

export function newCopyId(random: Randomness): string {
  return hex.encode(random.bytes(8));
}

export function identityOf({ copyId, counterId, memberId }: CopyIds): Identity {
  return { copyId, counterId, memberId, storageId: copyId };
}

/** A new counter's ids. A person keeps their member id from one counter to the next. */
export function newIdentity(random: Randomness, memberId: string): Identity {
  return identityOf({
    copyId: newCopyId(random),
    counterId: random.uuid(),
    memberId: memberId || random.uuid(),
  });
}

const summarizeRecords = memoize(summarizeCounter);

/** Null if the counter's own record can't be read. */
export function summarizeCopy({
  storageId,
  memberId,
}: Identity): Thunk<Promise<CounterSummary | null>> {
  return async (dispatch, _, extra) => {
    const storage = storageOf(extra, storageId);
    const summary = summarizeRecords((await storedRecords(storage)).ledger, memberId);
    if (!summary) return null;
    const pages = await dispatch(withNoteStore(storage, ({ summaries }) => summaries));
    return {
      ...summary,
      counts: { ...summary.counts, notes: pages.reduce((sum, { count }) => sum + count, 0) },
      savedAt: Math.max(summary.savedAt, instantOf(pages.at(-1)?.last ?? ZERO_STAMP)),
    };
  };
}

/** Puts another copy in use, in one write. The one that was in use becomes an earlier counter, unless it is empty. */
export function switchTo(
  next: Identity,
  alongside: (root: Root) => Partial<Root> = () => ({}),
): Thunk {
  return async (dispatch, getState) => {
    const old = selectIdentity(getState());
    const kept = old && !(await dispatch(isEmptyBeside(next))) ? [old] : [];
    await dispatch(
      changeRoot((root) => {
        const { earlier = root.earlier, ...rest } = alongside(root);
        return {
          ...rest,
          identity: next,
          earlier: [...kept, ...earlier].filter(({ copyId }) => copyId !== next.copyId),
        };
      }),
    );
  };
}

/** Whether the counter in use holds nothing but a start date that was never chosen, or that `next` has too. */
function isEmptyBeside(next: Identity): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const [old, counter] = [selectIdentity(getState()), selectCounter(getState())];
    const summary = old && (await dispatch(summarizeCopy(old)));
    // A partner may have added to it since this phone last heard.
    const isShared =
      selectMembership(getState()) !== null ||
      selectLeaveTasks(getState()).some(({ membership }) => membership.copyId === old?.copyId);
    if (!counter || !summary || isShared || Object.values(summary.counts).some(Boolean))
      return false;
    if (selectMemories(getState()).length > 0) return false;
    const isRecent = clock.now() - counter.createdAt < millisecondsInWeek;
    const madeOn = isRecent ? dayAt(counter.createdAt, clock.timeZone()) : null;
    return [madeOn, (await dispatch(summarizeCopy(next)))?.startDate].includes(counter.startDate);
  };
}

/** Gives a new copy this person's settings, and what they picked from the counter in use. */
export function bringBelongings(into: Identity, move: Omit<Move, "from" | "into">): Thunk {
  return async (dispatch, getState, extra) => {
    const storage = storageOf(extra, into.storageId);
    const from = { ledger: selectLedger(getState()), memberId: selectMemberId(getState()) };
    for (const id of move.belongings.photos) {
      if (exists(from.ledger.photos?.[id]))
        await storage.copyFile(dispatch(currentStorage()), photoFile(id));
    }
    await dispatch(
      mergeRecords(storage, (ledger) => {
        dispatch(stampSeen(latestStampIn(ledger)));
        return carryOver(
          { ...move, from, into: { ledger, memberId: into.memberId } },
          dispatch(nextStamp()),
        );
      }),
    );
  };
}
