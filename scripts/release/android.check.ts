import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, expect, test } from "vitest";

import { ALTERNATE_APP_ICONS, MAIN_APP_ICON } from "@/constants/appIcons";
import { ANDROID_WIDGETS, APP_SCHEME, launcherAlias } from "@/constants/appIds";
import { FONTS } from "@/domain/widget/fonts";
import { PAGES } from "@sincewe/protocol/http";
import { LANGUAGES } from "@sincewe/protocol/language";

import { type Autolinking, autolinking, type Library, prebuild, SERVER_HOST } from "./expo";
import { translator } from "../../frontend/config/locales";
import { WIDGET_GALLERY } from "../../frontend/config/systemTexts";

/** docs/android.md gives the reason for each. */
const PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

/** Each can reach Google. Add one only with a line in docs/android.md on why it stays quiet. */
const REVIEWED_LIBRARIES = [
  "com.android.installreferrer:installreferrer",
  "com.google.android.gms:play-services-auth",
  "com.google.android.gms:play-services-base",
  "com.google.android.gms:play-services-code-scanner",
  "com.google.android.play:review",
  "com.google.android.play:review-ktx",
  "com.google.firebase:firebase-messaging",
  "com.google.mlkit:barcode-scanning",
  "org.unifiedpush.android:connector",
  "org.unifiedpush.android:embedded-fcm-distributor",
];
const SERVICE_LIBRARY =
  /(?:org\.unifiedpush\.android|com\.(?:android\.(?:installreferrer|billingclient)|google\.(?:firebase|mlkit|android\.(?:gms|play|datatransport)))):[\w-]+/g;

interface Named {
  $?: Record<string, string | undefined>;
}

const { Manifest } = AndroidConfig;
const MANIFEST = "src/main/AndroidManifest.xml";

let project: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;
let expoModules: Autolinking["resolve"];
let libraries: Library[];

const inApp = (path: string): string => join(project, "android/app", path);
const inLibraries = (path: string): string[] =>
  libraries.map(({ sourceDir }) => join(sourceDir, path)).filter(existsSync);
const text = (path: string): string => readFileSync(path, "utf8");
const nameOf = ({ $ }: Named): string => $?.["android:name"] ?? "";
const distinct = (names: string[]): string[] => [...new Set(names)].sort();

beforeAll(async () => {
  project = await prebuild("android");
  manifest = await Manifest.readAndroidManifestAsync(inApp(MANIFEST));
  application = Manifest.getMainApplicationOrThrow(manifest);
  expoModules = await autolinking("resolve", "android");
  const { dependencies } = await autolinking("react-native-config", "android");
  libraries = [
    ...expoModules.modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
});

test("the app and its modules ask for no other permission", async () => {
  const linked = await Promise.all(inLibraries(MANIFEST).map(Manifest.readAndroidManifestAsync));
  const asked = [manifest, ...linked].flatMap((each) => each.manifest["uses-permission"] ?? []);
  const removed = asked.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
  const kept = asked.map(nameOf).filter((name) => !removed.includes(name));
  expect(distinct(kept)).toEqual(PERMISSIONS);
});

test("no module links a service that hasn't been reviewed", () => {
  const builds = ["build.gradle", "build.gradle.kts"].flatMap(inLibraries).map(text);
  expect(distinct(builds.join().match(SERVICE_LIBRARY) ?? [])).toEqual(REVIEWED_LIBRARIES);
});

test("our native modules are linked, one of them with ZXing", () => {
  const linked = JSON.stringify(expoModules.modules);
  for (const name of [
    "bitmaps.Bitmaps",
    "drive.DriveAuthorization",
    "homescreen.HomeScreen",
    "push.UnifiedPush",
    "work.ExpeditedWork",
  ]) {
    expect(linked).toContain(`app.sincewe.${name}Module`);
  }
  expect(inLibraries("build.gradle").map(text).join()).toContain("com.google.zxing:core");
});

test("a push reaches a private service, which starts the task that the app registers", () => {
  const manifests = inLibraries(MANIFEST).map(text);
  expect(manifests.find((each) => each.includes("PushEventService"))).toMatch(
    /exported="false".*connector\.PUSH_EVENT/s,
  );
  // The push module's build file depends on this Gradle project by name.
  expect(JSON.stringify(libraries)).toContain('"name":"expedited-work"');

  const [started, registered] = [
    ...inLibraries("src/main/java/app/sincewe/push/PushEventService.kt"),
    "frontend/src/adapters/android/webPush.ts",
  ].map((path) => /PUSH_TASK = "(.+)"/.exec(text(path))?.[1]);
  expect([started, registered]).toEqual([expect.any(String), started]);
});

test("a job is run again if React Native shuts down under it", () => {
  const worker = inLibraries("src/main/java/app/sincewe/work/HeadlessTaskWorker.kt").map(text);
  expect(worker.join()).toMatch(/Result\.retry\(\).*addBeforeDestroyListener/s);
});

test("Firebase can't start, and ML Kit is left out", () => {
  expect(text(inApp(MANIFEST))).toContain('FirebaseInitProvider" tools:node="remove"');
  expect(text(inApp("build.gradle"))).not.toContain("google-services");
  expect(text(inApp("../gradle.properties"))).toContain("barcode-scanner-enabled=false");
  // Its ready-made library depends on ML Kit, whatever that property says.
  expect(expoModules.configuration?.buildFromSource).toContain("expo-camera");
});

test("one icon shows, and links open the app whichever it is", () => {
  const aliases = application["activity-alias"] ?? [];
  const icons = [MAIN_APP_ICON, ...ALTERNATE_APP_ICONS].map(({ name }) => launcherAlias(name));
  const enabled = aliases.filter(({ $ }) => $?.["android:enabled"] === "true");
  expect(aliases.map(nameOf)).toEqual(icons);
  expect(enabled.map(nameOf)).toEqual(icons.slice(0, 1));

  const launcher = { category: [{ $: { "android:name": "android.intent.category.LAUNCHER" } }] };
  for (const alias of aliases) expect(alias["intent-filter"]).toMatchObject([launcher]);
  expect(Manifest.getMainActivityOrThrow(manifest)["intent-filter"]).toMatchObject([
    { data: [{ $: { "android:scheme": APP_SCHEME } }] },
    {
      $: { "android:autoVerify": "true" },
      data: [{ $: { "android:host": SERVER_HOST, "android:path": PAGES.join } }],
    },
  ]);
});

test.each(Object.values(ANDROID_WIDGETS))("%s resizes, updates and has a preview", (name) => {
  const resource = name.toLowerCase();
  expect(application.receiver?.map(nameOf)).toContain(`.widget.${name}`);
  expect(text(inApp(`src/main/res/xml/widgetprovider_${resource}.xml`))).toMatch(
    /resizeMode="horizontal\|vertical".*updatePeriodMillis="1800000"/s,
  );
  expect(inApp(`src/main/res/drawable/${resource}_preview.png`)).toSatisfy(existsSync);
});

test("Settings offers each language for the app", () => {
  expect(text(inApp(MANIFEST))).toContain('android:localeConfig="@xml/locales_config"');
  const offered = text(inApp("src/main/res/xml/locales_config.xml")).match(/(?<=name=")[^"]+/g);
  expect(offered).toEqual(LANGUAGES);
});

test.each([
  ["values", "en"] as const,
  ...LANGUAGES.map((language) => [`values-b+${language.replace("-", "+")}`, language] as const),
])("%s has the widget picker's names and descriptions in %s", async (folder, language) => {
  const t = translator(language);
  const path = inApp(`src/main/res/${folder}/strings.xml`);
  const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({ path });
  const strings = resources.string?.map(({ $, _ }) => ({ ...$, text: _.replace(/^"|"$/g, "") }));
  for (const [kind, { name, description }] of Object.entries(WIDGET_GALLERY)) {
    expect(strings).toContainEqual({ name: `widget_${kind}_name`, text: t(name) });
    expect(strings).toContainEqual({ name: `widget_${kind}_description`, text: t(description) });
    expect(text(inApp(MANIFEST))).toContain(`android:label="@string/widget_${kind}_name"`);
    expect(text(inApp(`src/main/res/xml/widgetprovider_${kind}.xml`))).toContain(
      `"@string/widget_${kind}_description"`,
    );
  }
});

test("widgets have their fonts, and notifications their icon", () => {
  const fonts = Object.values(FONTS).map((font) => `assets/fonts/${font}.ttf`);
  for (const file of [...fonts, "res/drawable-xxhdpi/notification_icon.png"]) {
    expect(inApp(`src/main/${file}`)).toSatisfy(existsSync);
  }
});

test("widgets hear of a reboot and a new time zone", () => {
  const manifests = inLibraries(MANIFEST).map(text);
  expect(manifests.find((each) => each.includes("DayChangeReceiver"))).toMatch(
    /action\.BOOT_COMPLETED.*action\.LOCALE_CHANGED.*action\.TIMEZONE_CHANGED/s,
  );
});

test("the patch gives a widget's picture a name that no other app can guess", () => {
  const source = inLibraries("src/main/java/com/reactnativeandroidwidget/RNWidget.java").map(text);
  expect(/String fileName = .*/.exec(source.join())?.[0]).toContain("UUID.randomUUID()");
});

test("the app draws edge to edge, has room for years of notes, and stays out of backups", () => {
  const properties = text(inApp("../gradle.properties")).split("\n");
  expect(properties).toContain("edgeToEdgeEnabled=true");
  expect(properties).toContain("AsyncStorage_db_size_in_MB=200");
  expect(application.$["android:allowBackup"]).toBe("false");
});
