import type { Day } from "@/domain/calendar";
import { ONLY } from "@/domain/records/model";
import { readCounter } from "@/domain/records/read";

import { switchToSetAside } from "../records/replace";
import { selectRoot } from "../records/selectors";
import { openShelf } from "../storage/shelf";
import { readLedger } from "../storage/storedRecords";
import { SYNC_LANE } from "../sync/syncNow";
import type { Thunk } from "../types";
import { closeInvite } from "./inviteReply";
import { keepApartFrom } from "./keepApart";
import { changeKeyring } from "./keys";
import { explained, requireSeat, requireUnattached } from "./obstacles";

/** Null if no counter is set aside. */
export function readSetAsideStartDate(): Thunk<Promise<Day | null>> {
  return async (_, getState, services) => {
    const { setAside } = selectRoot(getState());
    if (!setAside) return null;
    const { ledger } = await readLedger(openShelf(services, setAside.shelfId));
    return readCounter(ledger.counter?.[ONLY])?.startDate ?? null;
  };
}

/** An open invite is to the counter that is put away, so it ends first. */
export function returnToSetAside(): Thunk {
  return explained((dispatch, getState, { inTurn }) =>
    inTurn(SYNC_LANE, async () => {
      dispatch(requireSeat());
      await dispatch(closeInvite());
      dispatch(requireUnattached());
      await dispatch(keepApartFrom(selectRoot(getState()).setAside?.counterId));
      await dispatch(switchToSetAside());
      await dispatch(changeKeyring(() => ({ parting: null })));
    }),
  );
}
