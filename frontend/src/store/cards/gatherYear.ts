import { type YearContent, yearContent, yearSpan } from "@/domain/cards/ourYear";

import { countNotesSent } from "../notes/storage/archive";
import { reportFailure } from "../notices/thunks";
import { selectLocale } from "../phone/slice";
import { selectCounter } from "../records/selectors";
import type { Thunk } from "../types";
import { selectPhotosAdded } from "./selectors";

/** Null with no counter. If the notes can't be read, it says so and leaves their figure out. */
export function gatherYear(year: number): Thunk<Promise<YearContent | null>> {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const counter = selectCounter(state);
    if (!counter) return null;

    const span = yearSpan(counter.startDate, year, clock.timeZone());
    const photosAdded = selectPhotosAdded(state, span.firstDay);
    const notesSent = await dispatch(countNotesSent(span.begins, span.ends)).catch(
      (error: unknown) => {
        dispatch(reportFailure(error, "Your notes couldn't be counted, so they are left out."));
        return 0;
      },
    );
    return yearContent(counter, span, { notesSent, photosAdded }, clock.now(), selectLocale(state));
  };
}
