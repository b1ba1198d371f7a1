import type { Membership } from "@/domain/sharing/keyring";

import { takeNotes } from "../notes/syncSteps";
import { selectIdentity, selectLedger } from "../records/selectors";
import type { CloudFolder } from "../sync/CloudFolder";
import { downloadPhotos } from "../sync/photos";
import { type Scope, takeRecords } from "../sync/records";
import type { Thunk } from "../types";
import { hasSaidFarewell } from "./farewell";
import { selectChannel } from "./selectors";

/**
 * Brings what the partner added before they could hear of the leave. Their edits and deletes stay
 * behind, since this copy has been its owner's alone from the moment they left.
 */
export function takeLastLook(
  shared: CloudFolder,
  { counterId, memberId, channel }: Membership,
): Thunk {
  return async (dispatch, getState) => {
    const { sharedId, partner } = channel;
    const here = selectIdentity(getState());
    const isSameCopy = here?.counterId === counterId && here.memberId === memberId;
    if (!partner || !isSameCopy || selectChannel(getState()) || hasSaidFarewell(shared)) return;

    const known = selectLedger(getState());
    const isAddition: Scope = ([table, id]) =>
      (table === "photos" || table === "dates") && !known[table]?.[id];
    await dispatch(takeRecords(shared, isAddition));
    await dispatch(downloadPhotos(shared));
    const pair = { sharedId, key: partner.pairKey, self: memberId, partner: partner.id };
    await dispatch(takeNotes(shared, pair));
  };
}
