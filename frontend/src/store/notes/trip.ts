import type { ListenerEffectAPI, UnknownAction } from "@reduxjs/toolkit";

import { answerWait, hasFailed, type Parcel, RECEIPT_WAIT_MS } from "@/domain/notes/delivery";
import { EVENT_WINDOW_MS } from "@sincewe/protocol/relay";

import { selectIsOnline, selectIsOnScreen } from "../phone/slice";
import { relayHeard, selectIsInRoom } from "../relay/slice";
import { seal } from "../sealing";
import type { Dispatch, Extra, State } from "../types";
import { dropParcel, markSent, updateParcel } from "./outbox";
import { pushParcel } from "./push";
import { selectPair } from "./selectors";
import { selectOutbox, tripAnswered } from "./slice";
import { parcelBytes, relaySeal } from "./wire";

interface Listener extends ListenerEffectAPI<State, Dispatch, Extra> {
  getState: () => State;
}

/** `later` is no failure: the phone is offline, the relay is out of reach, or it asked for a pause. */
type Answer = "ack" | "away" | "later" | "failure";

/** One try at getting a parcel across by the relay, and the pause before the next. */
export async function makeTrip(parcel: Parcel, pause: number, listener: Listener): Promise<void> {
  const { dispatch, getState } = listener;
  const { id } = parcel.message;
  const current = (): Parcel | undefined => selectOutbox(getState())[id];
  /** Also ends once the parcel has left the outbox. */
  const waitFor = async (isDone: (now: Parcel) => boolean, ms: number): Promise<void> => {
    const isOver = (): boolean => [current()].every((now) => !now || isDone(now));
    if (!isOver()) await listener.condition((action) => isOver() || someoneArrived(action), ms);
  };

  const answer = await ask(parcel, listener);
  if (!current()) return;
  // It keeps its place meanwhile, so that the parcels behind it wait too.
  if (answer === "later") return waitFor(() => false, Math.min(pause, EVENT_WINDOW_MS));
  dispatch(tripAnswered(id));

  if (answer === "failure") {
    await dispatch(updateParcel(id, ({ failures }) => ({ failures: failures + 1 })));
    if (current()?.inCloud && parcel.failures === 0) await dispatch(pushParcel(id));
    return waitFor(hasFailed, pause);
  }

  if (answer === "ack") {
    await dispatch(markSent(parcel));
    // Off screen, the app may be suspended before any wait is over.
    const mayWait = (): boolean => Boolean(current()) && selectIsOnScreen(getState());
    if (mayWait()) await listener.condition(() => !mayWait(), RECEIPT_WAIT_MS);
    // It may have gone into a dead connection, and an alert needs no cloud.
    if (current()?.alerts && !current()?.inCloud) await dispatch(pushParcel(id));
  }
  await waitFor(({ inCloud }) => inCloud, pause);
  if (!current()?.inCloud) return;
  await dispatch(markSent(parcel));
  await dispatch(pushParcel(id));
  await dispatch(dropParcel(id));
}

async function ask(parcel: Parcel, { dispatch, getState, take, extra }: Listener): Promise<Answer> {
  const { cipher, relay, inTurn } = extra;
  const noteId = parcel.message.id;
  const canGo = (state: State): boolean =>
    selectIsInRoom(state) &&
    selectIsOnline(state) &&
    selectPair(state)?.sharedId === parcel.sharedId &&
    noteId in selectOutbox(state);

  // Sealing a photo takes longer than sealing a line, which must not overtake it.
  const sent = await inTurn("relay-out", async () => {
    const pair = selectPair(getState());
    const bytes = canGo(getState()) && (await dispatch(parcelBytes(parcel)));
    if (!pair || !bytes) return null;
    const sealed = await seal(cipher, relaySeal(pair, pair.self, noteId), bytes);
    if (!canGo(getState()) || !relay.send({ type: "note:send", noteId, sealed })) return null;
    const ends = (action: UnknownAction, state: State): boolean =>
      answerIn(action, noteId) !== null || !canGo(state);
    return { heard: take(ends, answerWait(sealed.length)) };
  });
  if (!sent) return "later";
  const heard = await sent.heard;
  return heard ? (answerIn(heard[0], noteId) ?? "later") : "failure";
}

function answerIn(action: UnknownAction, noteId: string): Answer | null {
  if (!relayHeard.match(action)) return null;
  const event = action.payload;
  if (!("noteId" in event) || event.noteId !== noteId) return null;
  if (event.type === "refused") return event.reason === "rate_limited" ? "later" : "failure";
  return event.type === "ack" || event.type === "away" ? event.type : null;
}

/** A phone says whether its notifications are on each time it joins. */
function someoneArrived(action: UnknownAction): boolean {
  return relayHeard.match(action) && ["joined", "presence"].includes(action.payload.type);
}
