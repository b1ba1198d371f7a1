import { base64 } from "@scure/base";

import { jsonToBytes } from "@/domain/bytes";
import { sealFor } from "@/store/notes/delivery/seals";
import { selectPair, selectPartnerToken } from "@/store/notes/selectors";
import { nextStamp } from "@/store/records/thunks";
import { seal } from "@/store/sealing";
import type { Thunk } from "@/store/types";

/** Pushes a tug from Alex, with the card that the first release wrote for one. */
export function firstReleasePush(): Thunk {
  return async (dispatch, getState, { cipher, clock, push, random }) => {
    const [pair, token] = [selectPair(getState()), selectPartnerToken(getState())];
    if (!pair || !token) throw new Error("The phone has no partner to push to");
    const [noteId, tug] = [random.uuid(), "Thinking of you"];
    const slots = { tug, tugSpoken: `${tug}. `, signature: "" };
    const widget = {
      stamp: dispatch(nextStamp()),
      file: { format: 1, id: noteId, kind: "tug", slots },
      days: { sentOn: clock.now(), lastDay: clock.now() },
    };
    const card = { title: "Alex", body: tug, hiddenBody: tug, unsent: false, widget };
    const sealed = base64.encode(
      await seal(cipher, sealFor("push", noteId, pair), jsonToBytes(card)),
    );
    await push.notifyPartner({ token, alert: true, note: { noteId, sealed } });
  };
}
