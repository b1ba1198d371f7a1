import type { PhotoDraft } from "../photos/intake";
import type { Thunk } from "../types";
import { sendDrawing, sendPhoto, sendText } from "./send";
import { draftEdited, selectDraft } from "./slice";

// Each clears its part of the draft only once the note is safely stored.

export function sendDraftText(): Thunk {
  return async (dispatch, getState) => {
    const { text, opensOn } = selectDraft(getState());
    await dispatch(sendText(text, opensOn));
    const typed = selectDraft(getState()).text;
    const since = typed.startsWith(text) ? typed.slice(text.length) : typed;
    dispatch(draftEdited({ text: since, opensOn: null }));
  };
}

export function sendDraftDrawing(): Thunk {
  return async (dispatch, getState) => {
    const { strokes, opensOn } = selectDraft(getState());
    await dispatch(sendDrawing(strokes, opensOn));
    dispatch(draftEdited({ strokes: [], opensOn: null }));
  };
}

export function sendPickedPhoto(photo: PhotoDraft, caption: string): Thunk {
  return async (dispatch, getState) => {
    await dispatch(sendPhoto(photo, selectDraft(getState()).opensOn, caption));
    dispatch(draftEdited({ opensOn: null }));
  };
}
