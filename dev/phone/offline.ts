import type { CloudStore } from "@/services/CloudStore";
import type { Network } from "@/services/Network";
import type { Relay } from "@/services/Relay";
import { ServerError } from "@/services/ServerError";
import type { Unsubscribe } from "@/services/Unsubscribe";

import type { Hardware } from "./assembleServices";
import { intercept } from "./intercept";
import type { System } from "./state";
import { type Conditions, withConditions } from "../cloud/withConditions";

export function apiOver<Api extends object>(network: Network, api: Api): Api {
  return intercept(api, (call, args) =>
    network.isOnline() ? call(...args) : Promise.reject(new ServerError("offline")),
  );
}

export function cloudOver(system: System, cloud: CloudStore, hardware: Hardware): CloudStore {
  const name = system.get().platform === "ios" ? "iCloud" : "Google Drive";
  const conditions: Conditions = {
    current() {
      const { cloud: condition, online } = system.get();
      return online || condition === "off" ? condition : "unreachable";
    },
    turnOn: () => system.set({ cloud: "on" }),
    chance: () => hardware.services.random.bytes(1)[0]! / 256,
    travel: (extraMs) => hardware.sleep(system.get().cloudLatency + extraMs),
  };
  return { ...withConditions(cloud, conditions), name };
}

/** It is an account that fills up, so the cloud is told, and a partner can be affected too. */
export function reportFullCloud(system: System, { setCloudFull }: Hardware): void {
  const report = (isFull: boolean): void => setCloudFull(system.get().cloudAccount, isFull);
  report(system.get().cloud === "full");
  system.watch(({ cloud }) => cloud === "full", report);
}

export function relayOver(network: Network, relay: Relay, dropsAcks: () => boolean): Relay {
  let stopFollowing: Unsubscribe | undefined;
  return {
    connect(member, onEvent) {
      let joined = false;
      const hear: typeof onEvent = (event) => {
        if (event.type === "joined") joined = true;
        if (event.type === "disconnected") joined = false;
        if (event.type !== "ack" || !dropsAcks()) onEvent(event);
      };
      const follow = (online: boolean): void => {
        if (online) return relay.connect(member, hear);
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
