import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import type { Services } from "@/services/Services";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { handlePush } from "./catchUp";
import { FEATURES } from "./features";
import { launch } from "./launch";
import { createLocks } from "./locks";
import { selectHasLaunched } from "./records/selectors";
import { reducer } from "./reducer";
import type { Dispatch, Extra, State, Wiring } from "./types";

export interface AppStore extends Store<State> {
  dispatch: Dispatch;
  /** Resolves once stored data has been read, or has failed to be. */
  ready: Promise<void>;
  /** Stops every listener, timer and connection. */
  close(): void;
}

const stores = new WeakMap<Services, AppStore>();

/** The screens and a background task can share a process, and must then share one store. */
export function storeFor(services: Services): AppStore {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  return store;
}

function createStore(services: Services): AppStore {
  const extra: Extra = { ...services, ...createLocks() };
  const onError = (error: unknown): void => services.log.error("A background step failed", error);
  const listeners = createListenerMiddleware<State, Dispatch, Extra>({ extra, onError });
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // Both checks walk the whole state on every action.
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  const subscriptions: Unsubscribe[] = [listeners.clearListeners];
  const wiring: Wiring = {
    services,
    dispatch: store.dispatch,
    getState: () => store.getState(),
    listen: listeners.startListening,
    watch: (select, react) =>
      listeners.startListening({
        predicate: (_, now, before) =>
          selectHasLaunched(now) && (!selectHasLaunched(before) || select(now) !== select(before)),
        effect: async () => void (await store.dispatch(react())),
      }),
    start: (thunk) => void Promise.resolve(store.dispatch(thunk)).catch(onError),
    keep: (unsubscribe) => subscriptions.push(unsubscribe),
  };
  for (const wire of FEATURES) wire(wiring);

  const ready = store.dispatch(launch());
  wiring.keep(services.push.onNote((note) => ready.then(() => store.dispatch(handlePush(note)))));

  return {
    ...store,
    ready,
    close: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
