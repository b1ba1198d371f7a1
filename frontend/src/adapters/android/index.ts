import { Directory, Paths } from "expo-file-system";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { ALTERNATE_APP_ICONS, MAIN_APP_ICON } from "@/constants/appIcons";
import { launcherAlias } from "@/constants/appIds";
import { driveApiKey } from "@/constants/driveApiKey";

import { driveAuthorization } from "../../../modules/drive-authorization";
import { homeScreen } from "../../../modules/home-screen";
import { clock } from "../clock";
import { device } from "../device";
import { createDriveCloud } from "../drive/driveCloud";
import { createFileStore, readBase64 } from "../fileStore";
import { createLifecycle } from "../lifecycle";
import { log } from "../log";
import type { PlatformParts } from "../PlatformParts";
import { createScreenLock } from "../screenLock";
import { noStore } from "./absent";
import { BackgroundTime } from "./BackgroundTime";
import { createChannelledNotifications } from "./channelledNotifications";
import { registerHeadlessTask } from "./headlessTask";
import { images } from "./images";
import { pickers } from "./pickers";
import { stillsQr } from "./stillsQr";
import { createWebPush } from "./webPush";
import { createHomeWidgets } from "./widgets/homeWidgets";

/** As `DayChangeReceiver.kt` starts it. */
const SETTINGS_TASK = "phone-settings-changed";

export function createPlatform(serverUrl: string): PlatformParts {
  const widgetFolder = new Directory(Paths.document, "widgets");
  const widgets = createHomeWidgets({
    files: createFileStore(widgetFolder),
    readBase64: (name) => readBase64(widgetFolder, name),
    refreshAt: (instant) => homeScreen.refreshWidgetsAt(instant),
    clock,
    device,
    log,
  });
  const backgroundTime = new BackgroundTime();
  const lifecycle = createLifecycle(backgroundTime.finish);
  const push = createWebPush(serverUrl, lifecycle);
  return {
    services: {
      appIcons: { choose: chooseIcon },
      billing: noStore,
      cloud: createDriveCloud({
        url: "https://www.googleapis.com",
        apiKey: driveApiKey(process.env.EXPO_PUBLIC_DRIVE_API_KEY),
        authorization: driveAuthorization,
        locale: () => device.locale(),
      }),
      images,
      lifecycle,
      notifications: createChannelledNotifications(),
      pickers,
      push,
      qr: stillsQr,
      screenLock: createScreenLock(hideFromRecents),
      widgets,
    },
    registerTasks(app) {
      registerWidgetTaskHandler(widgets.task(app.catchUp));
      registerHeadlessTask(SETTINGS_TASK, app.catchUp);
      backgroundTime.registerTask(app);
      return push.registerTask(app);
    },
  };
}

function chooseIcon(chosen: string | null): Promise<void> {
  const every = [MAIN_APP_ICON, ...ALTERNATE_APP_ICONS].map(({ name }) => launcherAlias(name));
  const shown = launcherAlias(chosen ?? MAIN_APP_ICON.name);
  const hidden = every.filter((alias) => alias !== shown);
  return homeScreen.showIcon(shown, hidden);
}

async function hideFromRecents(hidden: boolean): Promise<void> {
  // The library hides only once, but Android can give the running app a new window.
  await allowScreenCaptureAsync();
  if (hidden) await preventScreenCaptureAsync();
}
