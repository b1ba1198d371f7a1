import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

import type { Network } from "@/services/Network";

import { log } from "./log";

/** Online until the system says otherwise: a wrong "online" costs only a retry. */
export function createNetwork(): Network {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  function hear({ isConnected = true }: NetworkState): void {
    if (isConnected === online) return;
    online = isConnected;
    for (const listener of listeners) listener(online);
  }

  function ask(): void {
    getNetworkStateAsync().then(hear, (error) => log.error("Reading the network failed", error));
  }

  ask();
  addNetworkStateListener(hear);
  // A suspended app misses changes.
  AppState.addEventListener("change", ask);

  return {
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
