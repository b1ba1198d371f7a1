import { copyFile, mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

import { type Language, LANGUAGES } from "@sincewe/protocol/language";

import { builtInFaces } from "./builtInFaces";
import { galleryStrings } from "../config/nativeStrings";
import { FONTS } from "../src/domain/widget/fonts";

const FONT_FILES = Object.values(FONTS).map((name) => `${name}.ttf`);

const INFO_PLIST = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0">
  <dict>
    <key>NSExtension</key>
    <dict>
      <key>NSExtensionPointIdentifier</key>
      <string>com.apple.widgetkit-extension</string>
    </dict>
    <key>UIAppFonts</key>
    <array>${FONT_FILES.map((file) => `<string>${file}</string>`).join("")}</array>
  </dict>
</plist>
`;

/** Gives the widget extension its fonts, words and built-in faces. Xcode bundles its whole folder. */
export const withWidgetResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    async (mod) => {
      await writeResources(mod.modRequest.projectRoot);
      return mod;
    },
  ]);

async function writeResources(project: string): Promise<void> {
  const target = join(project, "targets/widgets");
  const generated = join(target, "Generated");
  await rm(generated, { recursive: true, force: true });
  await mkdir(generated);
  await writeFile(join(target, "Info.plist"), INFO_PLIST);
  for (const file of FONT_FILES) {
    await copyFile(join(project, "assets/fonts", file), join(generated, file));
  }
  for (const language of LANGUAGES) {
    await writeLanguage(join(generated, `${language}.lproj`), language);
  }
}

/** The system reads a resource from the folder of the app's language. */
async function writeLanguage(folder: string, language: Language): Promise<void> {
  await mkdir(folder);
  const strings = Object.entries(galleryStrings(language)).map(
    ([key, text]) => `${key} = "${text}";`,
  );
  await writeFile(join(folder, "Localizable.strings"), strings.join("\n"));
  for (const [kind, faces] of Object.entries(builtInFaces(language))) {
    await writeFile(join(folder, `${kind}.json`), JSON.stringify(faces));
  }
}
