import { saveChanges } from "../records/thunks";
import type { Thunk, Wiring } from "../types";
import { selectUnsavedYears } from "./selectors";

export function wireCards({ watch }: Wiring): void {
  watch(selectUnsavedYears, saveFinishedYears);
}

/** A deleted photo leaves no trace of when it was added, so each year's count is saved as it ends. */
function saveFinishedYears(): Thunk {
  return async (dispatch, getState) => {
    const years = selectUnsavedYears(getState());
    if (Object.keys(years).length > 0) await dispatch(saveChanges({ years }));
  };
}
