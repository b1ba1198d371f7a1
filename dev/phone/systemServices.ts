import type { Clock } from "@/services/Clock";
import type { Log } from "@/services/Log";
import type { SecretStore } from "@/services/SecretStore";
import type { Services } from "@/services/Services";
import { chooseLocale } from "@sincewe/protocol/language";

import { type SystemState, remember, type System } from "./state";
import { version } from "../../frontend/package.json";
import { FakeStoreKit } from "../billing/FakeStoreKit";

type SystemServices = Pick<
  Services,
  "appIcons" | "device" | "haptics" | "lifecycle" | "network" | "rating" | "screenLock"
>;

const isOnScreen = ({ screen }: SystemState): boolean => screen === "app";

export function systemServices(
  system: System,
  clock: Clock,
  whenIdle: () => Promise<void>,
): SystemServices {
  return {
    appIcons: { choose: async (appIcon) => system.set({ appIcon }) },
    device: {
      platform: system.get().platform,
      appVersion: version,
      locale: () => chooseLocale([system.get().locale]),
      openSettings: async () => remember(system, "openedLinks", "app-settings:"),
      openLink: async (url) => remember(system, "openedLinks", url),
    },
    haptics: { play: (feel) => remember(system, "haptics", feel) },
    lifecycle: {
      isOnScreen: () => isOnScreen(system.get()),
      whenIdle,
      finishInBackground: (work) => work(),
      onChange: (listener) => system.watch(isOnScreen, listener),
    },
    network: {
      isOnline: () => system.get().online,
      onChange: (listener) => system.watch((state) => state.online, listener),
    },
    rating: { request: async () => remember(system, "ratingRequests", clock.now()) },
    screenLock: {
      isSetUp: async () => system.get().screenLock !== "none",
      unlock: async () => system.get().screenLock === "unlocks",
      hideFromAppSwitcher: async (hidden) => system.set({ hiddenFromAppSwitcher: hidden }),
    },
  };
}

export function pretendStoreKit(system: System, clock: Clock): FakeStoreKit {
  return new FakeStoreKit({
    now: () => clock.now(),
    answer: () => system.get().storeAnswer,
    account: () => system.get().storeAccount,
    save: (storeAccount) => system.set({ storeAccount }),
  });
}

export function pretendKeychain(system: System): SecretStore {
  return {
    read: async (name) => system.get().keychain[name] ?? null,
    async write(name, value) {
      system.set({ keychain: { ...system.get().keychain, [name]: value } });
    },
    async remove(name) {
      const keychain = { ...system.get().keychain };
      delete keychain[name];
      system.set({ keychain });
    },
  };
}

export function pretendLog(system: System): Log {
  return {
    error(what, cause) {
      const detail = cause instanceof Error ? cause.stack : JSON.stringify(cause);
      remember(system, "errors", `${what}: ${detail}`);
    },
  };
}
