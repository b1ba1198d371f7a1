import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Services } from "@/services/Services";
import type { Unsubscribe } from "@/services/Unsubscribe";

import type { Locks } from "./locks";
import type { reducer } from "./reducer";

export type State = ReturnType<typeof reducer>;
export type Extra = Services & Locks;
export type Dispatch = ThunkDispatch<State, Extra, UnknownAction>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, State, Extra, UnknownAction>;

/** What a feature gets to connect itself to the store and the phone. */
export interface Wiring {
  services: Services;
  dispatch: Dispatch;
  getState: () => State;
  listen: TypedStartListening<State, Dispatch, Extra>;
  /** Runs a thunk once the app has launched, and again whenever the selected value changes. */
  watch: (select: (state: State) => unknown, react: () => Thunk<unknown>) => void;
  /** Starts a thunk that nobody waits for. A failure is logged. */
  start: (thunk: Thunk<unknown>) => void;
  /** Holds a subscription until the store closes. */
  keep: (unsubscribe: Unsubscribe) => void;
}
