import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import Plist from "@expo/plist";
import { beforeAll, describe, expect, test } from "vitest";

import { ALTERNATE_APP_ICONS } from "@/constants/appIcons";
import { APP_GROUP, APP_ID } from "@/constants/appIds";
import { EXTENSION_KEY_ITEM } from "@/domain/notes/pushCard";
import { FONTS } from "@/domain/widget/fonts";
import { LANGUAGES } from "@sincewe/protocol/language";
import { FIXED_ALERT_WORDS } from "@sincewe/protocol/push";

import { autolinking, prebuild, SERVER_HOST } from "./expo";
import { run } from "./run";
import { translator } from "../../frontend/config/locales";
import {
  PERMISSION_PROMPTS,
  UNOPENED_NOTE,
  WIDGET_GALLERY,
} from "../../frontend/config/systemTexts";
import { builtInFaces } from "../../frontend/plugins/builtInFaces";

const GROUPS = { "com.apple.security.application-groups": [APP_GROUP] };

let project: string;
beforeAll(async () => void (project = await prebuild("ios")));

const text = (file: string): Promise<string> => readFile(join(project, file), "utf8");
const plist = async (file: string): Promise<Record<string, unknown>> =>
  Plist.parse(await text(file)) as Record<string, unknown>;

async function buildSetting(name: string): Promise<string[]> {
  const settings = await text("ios/SinceWe.xcodeproj/project.pbxproj");
  const values = [...settings.matchAll(new RegExp(`\\b${name} = "?([^";]*)`, "g"))];
  return [...new Set(values.map(([, value]) => String(value)))].sort();
}

test("the project has the app and embeds its two extensions", async () => {
  expect(await buildSetting("PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
    APP_ID,
    `${APP_ID}.notifications`,
    `${APP_ID}.widgets`,
  ]);
  const settings = await text("ios/SinceWe.xcodeproj/project.pbxproj");
  expect(settings).toContain("SinceWeWidgets.appex in Embed Foundation Extensions");
  expect(settings).toContain("SinceWeNotifications.appex in Embed Foundation Extensions");
});

test("no target needs a newer iOS than 17", async () => {
  expect((await buildSetting("IPHONEOS_DEPLOYMENT_TARGET")).at(-1)).toBe("17.0");
});

test("the app is entitled to its group, iCloud, push and invite links, and nothing else", async () => {
  expect(await plist("ios/SinceWe/SinceWe.entitlements")).toEqual({
    ...GROUPS,
    // Signing for the App Store turns this into "production".
    "aps-environment": "development",
    "com.apple.developer.associated-domains": [`applinks:${SERVER_HOST}`],
    "com.apple.developer.icloud-container-identifiers": [`iCloud.${APP_ID}`],
    "com.apple.developer.icloud-services": ["CloudKit"],
  });
});

test("each extension is entitled to the group alone", async () => {
  const files = await buildSetting("CODE_SIGN_ENTITLEMENTS");
  const extensions = files.filter((file) => !file.startsWith("SinceWe/"));
  const entitlements = await Promise.all(extensions.map((file) => plist(`ios/${file}`)));
  expect(entitlements).toEqual([GROUPS, GROUPS]);
});

test("Swift names the same group and keychain item as TypeScript", async () => {
  expect(await text("targets/_shared/AppGroup.swift")).toContain(`"${APP_GROUP}"`);
  expect(await text("targets/notifications/NoteKey.swift")).toContain(`"${EXTENSION_KEY_ITEM}"`);
});

test("the app asks for no needless permission, and gives its own reason for each", async () => {
  const info = await plist("ios/SinceWe/Info.plist");
  const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual(Object.keys(PERMISSION_PROMPTS));
  for (const key of asked) expect(info[key]).toMatch(/^SinceWe /);
});

test("the app is dark, opens its own links and wakes in the background", async () => {
  const info = await plist("ios/SinceWe/Info.plist");
  expect(info.UIUserInterfaceStyle).toBe("Dark");
  expect(JSON.stringify(info.CFBundleURLTypes)).toContain('"sincewe"');
  expect((info.UIBackgroundModes as string[]).sort()).toEqual([
    "fetch", // expo-task-manager always adds it.
    "processing",
    "remote-notification",
  ]);
});

test("the app's window comes from a scene, and JavaScript starts without one", async () => {
  expect((await plist("ios/SinceWe/Info.plist")).UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    },
  });
  const delegate = await text("ios/SinceWe/AppDelegate.swift");
  expect(delegate).toContain("ExpoAppDelegate, ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("UIWindow(");
  expect(delegate).toMatch(
    /reactNativeFactory = factory[^}]*initializeReactHost\([^}]*return super/,
  );
});

test("a release build, which has no dev menu, unwraps no nil at launch", async () => {
  expect(await text("ios/SinceWe/AppDelegate.swift")).toMatch(
    /devMenuConfiguration: .*\?\? RCTDevMenuConfiguration\(\)\)/,
  );
});

test("a phone's backup holds the records along with the photos", async () => {
  expect((await plist("ios/SinceWe/Info.plist")).RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("the privacy manifest declares no tracking", async () => {
  expect(await plist("ios/SinceWe/PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test("the app has every font and icon", async () => {
  const fonts = (await readdir(join(project, "assets/fonts"))).filter((file) =>
    /\.ttf$/.test(file),
  );
  expect((await plist("ios/SinceWe/Info.plist")).UIAppFonts).toEqual(fonts);
  const images = await readdir(join(project, "ios/SinceWe/Images.xcassets"));
  for (const { name } of ALTERNATE_APP_ICONS) expect(images).toContain(`${name}.appiconset`);
});

test("the widgets have their fonts, and no face outside a language's folder", async () => {
  const fonts = Object.values(FONTS).map((name) => `${name}.ttf`);
  expect((await plist("targets/widgets/Info.plist")).UIAppFonts).toEqual(fonts);
  expect((await readdir(join(project, "targets/widgets/Generated"))).sort()).toEqual(
    [...fonts, ...LANGUAGES.map((language) => `${language}.lproj`)].sort(),
  );
});

test("Settings offers each language for the app", async () => {
  expect((await plist("ios/SinceWe/Info.plist")).CFBundleLocalizations).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)("in %s", (language) => {
  const t = translator(language);

  test("the app has its permission prompts, and the words of a push", async () => {
    const strings = async (name: string): Promise<string> => {
      const file = `${language}.lproj/${name}.strings`;
      expect(await text("ios/SinceWe.xcodeproj/project.pbxproj")).toContain(file);
      return text(`ios/SinceWe/Supporting/${file}`);
    };
    expect((await strings("InfoPlist")).split("\n")).toEqual(
      Object.entries(PERMISSION_PROMPTS).map(([key, prompt]) => `${key} = "${t(prompt)}";`),
    );
    expect(await strings("Localizable")).toBe(
      `"${FIXED_ALERT_WORDS.body}" = "${t(UNOPENED_NOTE)}";`,
    );
  });

  test("the widgets have their names, descriptions and built-in faces", async () => {
    const folder = `targets/widgets/Generated/${language}.lproj`;
    const strings = await text(`${folder}/Localizable.strings`);
    for (const [kind, { name, description }] of Object.entries(WIDGET_GALLERY)) {
      expect(strings).toContain(`widget_${kind}_name = "${t(name)}";`);
      expect(strings).toContain(`widget_${kind}_description = "${t(description)}";`);
    }
    for (const [kind, faces] of Object.entries(builtInFaces(language))) {
      expect(await text(`${folder}/${kind}.json`)).toBe(JSON.stringify(faces));
    }
  });
});

test("our native modules are linked", async () => {
  const linked = JSON.stringify(await autolinking("resolve", "ios"));
  expect(linked).toContain('"podName":"SinceWeBackgroundTime"');
  expect(linked).toContain('"podName":"SinceWeCloudKit"');
  expect(linked).toContain('"podName":"SinceWeStoreKit"');
});

test("no generated native project is committed", async () => {
  expect(await run("git", ["ls-files", "frontend/ios", "frontend/android"])).toBe("");
});
