import { createSelector } from "@reduxjs/toolkit";

import { withinLimit } from "@/domain/plus/allowance";

import { selectAllowance } from "../plus/selectors";
import { selectCounter, selectPhotos } from "../records/selectors";
import type { State } from "../types";

export const selectRoomForPhotos = (state: State): number =>
  Math.max(0, selectAllowance(state).photos - selectPhotos(state).length);

export const selectPhotosInUse = createSelector(
  [selectPhotos, selectAllowance, selectCounter],
  (photos, allowance, counter) =>
    withinLimit(photos, allowance.photos, counter?.activePhotoId ?? null),
);
