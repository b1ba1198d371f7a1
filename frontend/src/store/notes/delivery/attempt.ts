import type { ListenerEffectAPI, UnknownAction } from "@reduxjs/toolkit";

import { answerWait, hasFailed, type OutboxEntry, RECEIPT_WAIT_MS } from "@/domain/notes/delivery";
import { messageToBytes } from "@/domain/notes/message";
import { isUnsent, noteFile } from "@/domain/notes/note";
import { EVENT_WINDOW_MS } from "@sincewe/protocol/relay";

import { pushEntry } from "./push";
import { sealFor } from "./seals";
import { selectIsOnline, selectIsOnScreen } from "../../phone/slice";
import { currentStorage } from "../../records/thunks";
import { relayHeard, selectIsInRoom } from "../../relay/slice";
import { seal } from "../../sealing";
import type { CounterStorage } from "../../storage/CounterStorage";
import type { Dispatch, Extra, State } from "../../types";
import { selectPair } from "../selectors";
import { attemptAnswered, selectOutbox } from "../slice";
import { noteOfEntry, updateEntries } from "../storage/outbox";

export interface Listener extends ListenerEffectAPI<State, Dispatch, Extra> {
  getState: () => State;
}

/** `away` also stands for a relay that is out of reach. `busy` is the relay asking for a pause. */
type Answer = "ack" | "away" | "busy" | "failure";

/** One try at the fast way across: the relay, and a push as soon as the relay can't deliver. */
export async function attemptDelivery(entry: OutboxEntry, listener: Listener): Promise<void> {
  const { dispatch, getState } = listener;
  const storage = dispatch(currentStorage());
  const current = (): OutboxEntry | undefined => selectOutbox(getState())[entry.id];
  const update = (change: Partial<OutboxEntry>): Promise<void> =>
    dispatch(updateEntries(storage, [entry.id], change));

  const answer = await askRelay(storage, entry, listener);
  // It keeps its place meanwhile, so that the entries behind it wait too.
  if (answer === "busy") return waitForRetry(entry.id, EVENT_WINDOW_MS, listener);
  dispatch(attemptAnswered(entry.id));

  if (answer === "failure") await update({ failures: entry.failures + 1 });
  if (answer === "ack") {
    await update({ isForwarded: true });
    // It may have gone into a dead connection. Off screen there is no time to find out.
    const mayWait = (): boolean => Boolean(current()) && selectIsOnScreen(getState());
    if (mayWait()) await listener.condition(() => !mayWait(), RECEIPT_WAIT_MS);
  }
  const unconfirmed = current();
  if (unconfirmed) await dispatch(pushEntry(storage, unconfirmed));
}

/** Ends early once the entry needs no retry, or a phone joins the relay's room. */
export async function waitForRetry(
  id: string,
  ms: number,
  { getState, condition }: Listener,
): Promise<void> {
  const isOver = (): boolean => {
    const entry = selectOutbox(getState())[id];
    return !entry || hasFailed(entry) || (entry.publishedIn !== null && !entry.push);
  };
  // A phone says whether its notifications are on each time it joins.
  const isArrival = (action: UnknownAction): boolean =>
    relayHeard.match(action) && ["joined", "presence"].includes(action.payload.type);
  if (!isOver()) await condition((action) => isOver() || isArrival(action), ms);
}

async function askRelay(
  storage: CounterStorage,
  entry: OutboxEntry,
  listener: Listener,
): Promise<Answer> {
  const { dispatch, getState, take, extra } = listener;
  const [noteId, pair] = [entry.id, selectPair(getState())];
  const canGo = (state: State): boolean =>
    selectIsInRoom(state) &&
    selectIsOnline(state) &&
    selectPair(state) === pair &&
    noteId in selectOutbox(state);

  // Sealing a photo takes longer than sealing a line, which must not overtake it.
  const sent = await extra.runExclusive("send", async () => {
    const note = await dispatch(noteOfEntry(storage, entry));
    if (!note || isUnsent(note) !== (entry.change === "unsend")) {
      // Its change was never stored, or the note has since been unsent. An entry that owes no push
      // stays while its note is missing, since a restore may yet bring it.
      if (note ?? entry.push) await dispatch(updateEntries(storage, [noteId], null));
      return null;
    }
    if (!pair || !canGo(getState())) return null;
    const name = entry.change === "note" && noteFile(note);
    const bytes = messageToBytes({ note }, (name && (await storage.files.read(name))) || undefined);
    const sealed = await seal(extra.cipher, sealFor("relay", noteId, pair), bytes);
    if (!canGo(getState()) || !extra.relay.send({ type: "note:send", noteId, sealed })) return null;

    const ends = (action: UnknownAction, state: State): boolean =>
      answerIn(action, noteId) !== null || !canGo(state);
    return { heard: take(ends, answerWait(sealed.length)) };
  });
  if (!sent) return "away";
  const heard = await sent.heard;
  return heard ? (answerIn(heard[0], noteId) ?? "away") : "failure";
}

function answerIn(action: UnknownAction, noteId: string): Answer | null {
  if (!relayHeard.match(action)) return null;
  const event = action.payload;
  if (!("noteId" in event) || event.noteId !== noteId) return null;
  if (event.type === "refused") return event.reason === "rate_limited" ? "busy" : "failure";
  return event.type === "ack" || event.type === "away" ? event.type : null;
}
