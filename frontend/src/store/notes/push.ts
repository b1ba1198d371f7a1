import { base64 } from "@scure/base";

import { jsonToBytes } from "@/domain/bytes";
import type { Note } from "@/domain/notes/note";
import { bareCard, type PushCard, pushCardName, wholeCard } from "@/domain/notes/pushCard";
import type { Push } from "@/services/PushGateway";
import { MAX_PUSH_SEALED_LENGTH } from "@sincewe/protocol/push";

import { selectSelf } from "../records/selectors";
import { editSelf } from "../records/thunks";
import { seal } from "../sealing";
import { selectChannel } from "../sharing/selectors";
import { selectHasSeat } from "../sync/slice";
import type { State, Thunk } from "../types";
import { updateParcel } from "./outbox";
import { type Pair, selectPair, selectPartnerHearsNothing, selectPartnerToken } from "./selectors";
import { notesChanged, selectOutbox } from "./slice";

type Nudge = Omit<Push, "token">;

const WAKE_TO_SYNC: Nudge = { alert: false };

/** From the invite on, so that a joiner's first note reaches an inviter whose app is closed. */
export const selectTakesPushes = (state: State): boolean =>
  selectChannel(state) !== null && selectSelf(state).id !== "" && selectHasSeat(state);

export function publishPushToken(): Thunk {
  return (dispatch, getState, { push, onceMore }) =>
    onceMore("push-token", async () => {
      if (!selectTakesPushes(getState())) return;
      const pushToken = await push.register();
      if (!selectTakesPushes(getState()) || pushToken === selectSelf(getState()).pushToken) return;
      await dispatch(editSelf({ pushToken }));
    });
}

/** Hurries a parcel along; false if no push went. It is not retried, since sync brings it anyway. */
export function pushParcel(id: string): Thunk<Promise<boolean>> {
  return (dispatch, getState, { push, inTurn }) =>
    inTurn("push", async () => {
      const state = getState();
      const [parcel, pair] = [selectOutbox(state)[id], selectPair(state)];
      const token = selectPartnerToken(state);
      if (!token || !pair || parcel?.sharedId !== pair.sharedId) return false;

      const { message, alerts } = parcel;
      const nudges =
        alerts && message.type === "note"
          ? await dispatch(alertsFor(message.note, pair))
          : [WAKE_TO_SYNC];
      for (const nudge of nudges) {
        const outcome = await push.notifyPartner({ token, ...nudge });
        if (outcome === "dead_token") dispatch(notesChanged({ deadToken: token }));
        if (outcome !== "sent") return false;
      }
      if (alerts) await dispatch(updateParcel(id, () => ({ alerts: false })));
      return true;
    });
}

function alertsFor(note: Note, { key, self }: Pair): Thunk<Promise<Nudge[]>> {
  return async (_, getState, { cipher }) => {
    const { nickname } = selectSelf(getState());
    const under = { key, author: self, name: pushCardName(note.id) };
    const sealCard = async (card: PushCard): Promise<string> =>
      base64.encode(await seal(cipher, under, jsonToBytes(card)));
    const alertWith = (sealed: string): Nudge => ({
      alert: true,
      note: { noteId: note.id, sealed },
    });

    const card = wholeCard(note, nickname);
    const whole = card && (await sealCard(card));
    if (!whole || whole.length > MAX_PUSH_SEALED_LENGTH) {
      return [WAKE_TO_SYNC, alertWith(await sealCard(bareCard(note, nickname)))];
    }
    // With alerts off the extension never runs. They may be on again without our knowing.
    return [...(selectPartnerHearsNothing(getState()) ? [WAKE_TO_SYNC] : []), alertWith(whole)];
  };
}
