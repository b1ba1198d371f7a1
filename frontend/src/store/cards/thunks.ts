import type { CardRecord } from "@/domain/records/model";

import { goodMomentCame } from "../events";
import { noticeRaised } from "../notices/slice";
import { saveChanges } from "../records/thunks";
import type { Thunk } from "../types";
import { selectKeptCard } from "./selectors";

interface MadeCard extends Pick<CardRecord, "milestoneKey" | "style"> {
  /** Draws the card, and gives the image's address. */
  capture: () => Promise<string>;
}

export function saveCard(card: MadeCard): Thunk<Promise<"saved" | "denied">> {
  return async (dispatch, _, { photoLibrary, haptics }) => {
    const outcome = await photoLibrary.save(await card.capture());
    if (outcome === "denied") return outcome;
    await dispatch(keepRecord(card));
    haptics.play("success");
    dispatch(noticeRaised({ tone: "success", text: "Saved to Photos" }));
    dispatch(goodMomentCame());
    return outcome;
  };
}

export function shareCard(card: MadeCard): Thunk {
  return async (dispatch, _, { shareSheet }) => {
    await shareSheet.shareImage(await card.capture());
    await dispatch(keepRecord(card));
  };
}

function keepRecord({ milestoneKey, style }: MadeCard): Thunk {
  return (dispatch, getState, { clock, random }) => {
    const kept = selectKeptCard(getState(), milestoneKey);
    const cards = kept
      ? { [kept.id]: { style } }
      : { [random.uuid()]: { milestoneKey, style, createdAt: clock.now() } };
    return dispatch(saveChanges({ cards }));
  };
}
