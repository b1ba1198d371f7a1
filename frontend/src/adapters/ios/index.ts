import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from "expo-screen-capture";

import { cloudKit } from "../../../modules/cloud-kit";
import { storeKit } from "../../../modules/store-kit";
import { cameraQr } from "../cameraQr";
import { device } from "../device";
import { temporaryFiles } from "../fileStore";
import { createImageEditor } from "../imageEditor";
import { createLifecycle } from "../lifecycle";
import { log } from "../log";
import { createNotifications } from "../notifications";
import type { PlatformParts } from "../PlatformParts";
import { randomness } from "../randomness";
import { createScreenLock } from "../screenLock";
import { appIcons } from "./appIcons";
import { createApplePush } from "./applePush";
import { createAppStore } from "./appStore";
import { calendarTrigger } from "./calendarTrigger";
import { finishInBackground } from "./finishInBackground";
import { createICloud } from "./iCloud";
import { pickers } from "./pickers";
import { createWidgetKit } from "./widgetKit";

const FULL_BLUR = 1;

export function createPlatform(serverUrl: string): PlatformParts {
  const push = createApplePush(serverUrl);
  return {
    services: {
      appIcons,
      billing: createAppStore(storeKit),
      cloud: createICloud(cloudKit, { device, log, random: randomness }),
      images: createImageEditor(temporaryFiles),
      lifecycle: createLifecycle(finishInBackground),
      notifications: createNotifications({ now: () => null, later: calendarTrigger }),
      pickers,
      push,
      qr: cameraQr,
      screenLock: createScreenLock((hidden) =>
        hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync(),
      ),
      widgets: createWidgetKit(),
    },
    registerTasks: push.registerTask,
  };
}
