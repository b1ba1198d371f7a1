import { createSelector } from "@reduxjs/toolkit";

import { withinLimit } from "@/domain/plus/allowance";
import type { Photo } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import { creditFor } from "@/domain/sharing/credit";
import type { Message } from "@/locales";

import { selectAllowance } from "../plus/selectors";
import { selectCounter, selectLedger, selectMemberId, selectPhotos } from "../records/selectors";
import { selectPartner } from "../sharing/selectors";
import type { State } from "../types";

export const selectRoomForPhotos = (state: State): number =>
  Math.max(0, selectAllowance(state).photos - selectPhotos(state).length);

export const selectPhotosInUse = createSelector(
  [selectPhotos, selectAllowance, selectCounter],
  (photos, allowance, counter) =>
    withinLimit(photos, allowance.photos, counter?.activePhotoId ?? null),
);

export function selectCredit(state: State, { addedBy }: Photo): Message {
  const partner = selectPartner(state);
  const { nickname } =
    addedBy === partner?.id ? partner : readMember(addedBy, selectLedger(state).members?.[addedBy]);
  return creditFor(addedBy === selectMemberId(state), nickname);
}
