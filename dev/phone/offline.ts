import { CloudError, type CloudStore } from "@/services/CloudStore";
import type { Network } from "@/services/Network";
import type { Relay } from "@/services/Relay";
import { ServerError } from "@/services/ServerError";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { intercept } from "./intercept";

export function apiOver<Api extends object>(network: Network, api: Api): Api {
  return intercept(api, (call, args) =>
    network.isOnline() ? call(...args) : Promise.reject(new ServerError("offline")),
  );
}

/** Offline, a phone still knows whether it is signed in. */
export function cloudOver(network: Network, cloud: CloudStore): CloudStore {
  return intercept(cloud, (call, args, method) => {
    if (method === "onChange") {
      const [listener] = args as [() => void];
      return cloud.onChange(() => network.isOnline() && listener());
    }
    if (network.isOnline() || method === "status" || method === "turnOn") return call(...args);
    return Promise.reject(new CloudError("unreachable"));
  });
}

export function relayOver(network: Network, relay: Relay, dropsAcks: () => boolean): Relay {
  let stopFollowing: Unsubscribe | undefined;
  return {
    connect(seat, onEvent) {
      let joined = false;
      const hear: typeof onEvent = (event) => {
        if (event.type === "joined") joined = true;
        if (event.type === "disconnected") joined = false;
        if (event.type !== "ack" || !dropsAcks()) onEvent(event);
      };
      const follow = (online: boolean): void => {
        if (online) return relay.connect(seat, hear);
        relay.disconnect();
        if (joined) hear({ type: "disconnected" });
      };
      stopFollowing?.();
      stopFollowing = network.onChange(follow);
      follow(network.isOnline());
    },
    send: (request) => network.isOnline() && relay.send(request),
    disconnect() {
      stopFollowing?.();
      relay.disconnect();
    },
  };
}
