import { dayAt } from "@/domain/calendar";
import { mayAskForRating } from "@/domain/rating";

import { selectIsMilestoneDay } from "../dates/selectors";
import { goodMomentCame } from "../events";
import { selectIsOnScreen, selectTimeZone, selectToday } from "../phone/slice";
import { readClock } from "../phone/thunks";
import { selectIsPaywallOpen } from "../plus/slice";
import { selectCounter, selectPreferences } from "../records/selectors";
import { editPreferences } from "../records/thunks";
import { selectPairing } from "../sharing/selectors";
import type { Thunk, Wiring } from "../types";

/** Lets a sheet close and a toast be read first. */
export const RATING_PAUSE_MS = 1500;

export function wireRating({ listen, dispatch }: Wiring): void {
  listen({
    actionCreator: goodMomentCame,
    effect: async (_, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(RATING_PAUSE_MS);
      await dispatch(askForRating());
    },
  });
}

function askForRating(): Thunk {
  return async (dispatch, getState, { rating }) => {
    dispatch(readClock());
    const state = getState();
    const counter = selectCounter(state);
    if (!counter || !selectIsOnScreen(state)) return;

    const today = selectToday(state);
    const { ratingAskedOn, quiet } = selectPreferences(state);
    const mayAsk = mayAskForRating({
      today,
      firstUsedOn: dayAt(
        selectPairing(state)?.joinedAt ?? counter.createdAt,
        selectTimeZone(state),
      ),
      lastAskedOn: ratingAskedOn,
      isMilestoneDay: selectIsMilestoneDay(state),
      isPaywallOpen: selectIsPaywallOpen(state),
      isQuiet: quiet,
    });
    if (!mayAsk) return;
    await Promise.all([rating.request(), dispatch(editPreferences({ ratingAskedOn: today }))]);
  };
}
