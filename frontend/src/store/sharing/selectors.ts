// SLOT sharing
import { createSelector } from "@reduxjs/toolkit";

import type { MemberId } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import type { Channel } from "@/domain/sharing/channel";

import { selectLedger } from "../records/selectors";
import type { State } from "../types";

export const selectChannel = (state: State): Channel | null => state.sharing.channel;

/** Null unless the two are sharing. */
export const selectPartnerId = (state: State): MemberId | null =>
  selectChannel(state)?.partner?.id ?? null;

export const selectPartner = createSelector(
  [selectPartnerId, (state: State) => selectLedger(state).members?.[selectPartnerId(state) ?? ""]],
  (id, row) => (id ? readMember(id, row) : null),
);
