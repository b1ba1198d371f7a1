import { createSelector } from "@reduxjs/toolkit";

import { selectToday } from "../phone/slice";
import { selectImagesArrived } from "../records/selectors";
import type { State, Wiring } from "../types";
import { whenIdle } from "../whenIdle";
import { selectFirstFreeDay, selectWidgetSubject } from "./selectors";
import { selectRendererIsMounted, selectImagesArePending } from "./slice";
import { publishWidgets } from "./thunks";

const selectReasonsToPublish = createSelector(
  [
    selectWidgetSubject,
    selectToday,
    selectFirstFreeDay,
    (state: State) => selectImagesArePending(state) && selectRendererIsMounted(state),
    (state: State) => selectImagesArePending(state) && selectImagesArrived(state),
  ],
  (...reasons) => reasons,
);

export function wireWidgets({ watch }: Wiring): void {
  watch(selectReasonsToPublish, whenIdle(publishWidgets));
}
