import { millisecondsInDay } from "date-fns/constants";

import { RENEWAL_GRACE_MS } from "@/domain/plus/entitlement";

import { setFlag } from "../phone/flags";
import { selectFlags, selectIsOnline, selectNow } from "../phone/slice";
import { selectPartner } from "../sharing/selectors";
import type { State, Thunk } from "../types";
import { selectPartnerRenewalDue } from "./selectors";

/** Once for each renewal, and daily while its grace lasts, since a silent push may be dropped. */
export function selectShouldAskPayer(state: State): boolean {
  const dueAt = selectPartnerRenewalDue(state);
  if (dueAt === null || !selectIsOnline(state)) return false;
  const now = selectNow(state);
  const askedAt = selectFlags(state).renewalAsked ?? -Infinity;
  return askedAt < dueAt || (now >= askedAt + millisecondsInDay && now < dueAt + RENEWAL_GRACE_MS);
}

/** Wakes the payer's app, which then checks the store and syncs the answer. */
export function askPayerAboutRenewal(): Thunk {
  return (dispatch, getState, { coalesce, push }) =>
    coalesce("renewal", async () => {
      const token = selectPartner(getState())?.pushToken;
      if (!token || !selectShouldAskPayer(getState())) return;
      const outcome = await push.notifyPartner({ token, alert: false });
      if (outcome !== "unavailable") await dispatch(setFlag("renewalAsked"));
    });
}
