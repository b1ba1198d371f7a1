import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { ScreenLock } from "@/services/ScreenLock";

export function createScreenLock(
  hideFromAppSwitcher: ScreenLock["hideFromAppSwitcher"],
): ScreenLock {
  return {
    isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
    hideFromAppSwitcher,
  };
}
