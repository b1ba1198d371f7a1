import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { withGradleProperty } from "./withAndroidBuild";

/** What Expo's template and our libraries ask for, and SinceWe has no use for. */
export const UNWANTED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // The system's photo picker needs no permission.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  // expo-notifications brings Firebase Messaging, the install referrer and ShortcutBadger.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Every way for Firebase, its telemetry or ML Kit's download to start. */
const UNWANTED_COMPONENTS = {
  provider: ["com.google.firebase.provider.FirebaseInitProvider"],
  service: [
    "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
    "com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
    "com.google.firebase.components.ComponentDiscoveryService",
    "com.google.firebase.messaging.FirebaseMessagingService",
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
  ],
  receiver: [
    "com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver",
    "com.google.firebase.iid.FirebaseInstanceIdReceiver",
  ],
  "meta-data": ["com.google.mlkit.vision.DEPENDENCIES"],
};

export const withoutReporting: ConfigPlugin = (config) => {
  // expo-camera's own switch would take the iPhone's scanner too, which is the system's.
  const withoutMlKit = withGradleProperty(config, ["expo.camera.barcode-scanner-enabled", "false"]);
  return withAndroidManifest(withoutMlKit, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const declared = application as Record<string, unknown>;
    for (const [kind, names] of Object.entries(UNWANTED_COMPONENTS)) {
      const removals = names.map((name) => ({
        $: { "android:name": name, "tools:node": "remove" },
      }));
      declared[kind] = [declared[kind] ?? [], removals].flat();
    }
    return mod;
  });
};
