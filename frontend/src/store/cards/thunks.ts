import type { CardRecord } from "@/domain/records/model";
import { msg } from "@/locales";

import { goodMomentCame } from "../events";
import { showNotice } from "../notices/thunks";
import { saveChanges } from "../records/thunks";
import type { Thunk } from "../types";
import { selectKeptCard } from "./selectors";

export type CardChoices = Omit<CardRecord, "id" | "createdAt">;

/** Draws the card, and gives the image's address. */
type Capture = () => Promise<string>;

export function saveCard(
  choices: CardChoices,
  capture: Capture,
): Thunk<Promise<"saved" | "denied">> {
  return async (dispatch, _, { photoLibrary, haptics }) => {
    const outcome = await photoLibrary.save(await capture());
    if (outcome === "denied") return outcome;
    await dispatch(keepCard(choices));
    haptics.play("success");
    dispatch(showNotice("success", msg("Saved to Photos")));
    dispatch(goodMomentCame());
    return outcome;
  };
}

export function shareCard(choices: CardChoices, capture: Capture): Thunk {
  return async (dispatch, _, { shareSheet }) => {
    await shareSheet.shareImage(await capture());
    await dispatch(keepCard(choices));
  };
}

export function keepCard(choices: CardChoices): Thunk {
  return (dispatch, getState, { clock, random }) => {
    const kept = selectKeptCard(getState(), choices.milestoneKey);
    const cards = kept
      ? { [kept.id]: choices }
      : { [random.uuid()]: { ...choices, createdAt: clock.now() } };
    return dispatch(saveChanges({ cards }));
  };
}
