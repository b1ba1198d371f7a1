import { createSelector } from "@reduxjs/toolkit";

import { selectToday } from "../phone/slice";
import { selectSyncOutcome } from "../sync/slice";
import type { Wiring } from "../types";
import { selectFirstFreeDay, selectWidgetSubject } from "./selectors";
import { selectDarkroomIsOpen } from "./slice";
import { publishWidgets } from "./thunks";

/** An open darkroom or a finished sync may allow prints that had to wait. */
const selectReasonsToPublish = createSelector(
  [selectWidgetSubject, selectToday, selectFirstFreeDay, selectDarkroomIsOpen, selectSyncOutcome],
  (...reasons) => reasons,
);

export function wireWidgets({ watch }: Wiring): void {
  watch(selectReasonsToPublish, publishWidgets);
}
