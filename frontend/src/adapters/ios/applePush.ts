import { getDevicePushTokenAsync, getPermissionsAsync } from "expo-notifications";

import type { PushGateway } from "@/services/PushGateway";

import { postPush } from "../postPush";

export function createApplePush(serverUrl: string): PushGateway {
  return {
    // Apple's own token. Asking for an Expo token would contact Expo.
    register: async () => String((await getDevicePushTokenAsync()).data),
    notifyPartner: (push) => postPush(serverUrl, push),
    status: async () => ((await getPermissionsAsync()).granted ? "on" : "off"),
  };
}
