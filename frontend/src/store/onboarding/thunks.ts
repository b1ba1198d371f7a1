import type { CounterForm } from "@/domain/counterForm";

import { startCounter } from "../lifecycle/counters";
import { askForNotifications } from "../phone/thunks";
import { keepPhoto, type PhotoDraft } from "../photos/intake";
import type { Thunk } from "../types";

export interface Answers {
  counter: CounterForm;
  photo: PhotoDraft | null;
  wantsReminders: boolean;
}

export function finishOnboarding({ counter, photo, wantsReminders }: Answers): Thunk {
  return async (dispatch) => {
    if (wantsReminders) await dispatch(askForNotifications());
    await dispatch(startCounter(counter));
    if (photo) await dispatch(keepPhoto(photo));
  };
}
