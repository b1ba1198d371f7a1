import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { REPO, run } from "./run";

const WIDGETS = "react-native-android-widget/android/src/main";
const WIDGETS_JAVA = `${WIDGETS}/java/com/reactnativeandroidwidget`;
const SVG_JAVA = "react-native-svg/android/src/main/java/com/horcrux/svg";

// docs/widgets.md gives the reason for each. An upgrade that leaves a patch behind fails here.
test.each([
  [
    "an iPhone filters sRGB values",
    "react-native-svg/apple/Utils/RNSVGRenderUtils.mm",
    /kCIContextWorkingColorSpace/,
  ],
  ["Android blurs by the screen's density", `${SVG_JAVA}/FeGaussianBlurView.java`, /\* mScale/],
  [
    "a phone's widget is drawn upright",
    `${WIDGETS_JAVA}/RNWidgetUtil.java`,
    /smallestScreenWidthDp/,
  ],
  ["a widget's size is never 0", `${WIDGETS_JAVA}/RNWidgetUtil.java`, /size > 0 \? size/],
  ["a widget is scaled to its frame", `${WIDGETS}/res/layout/rn_widget.xml`, /fitCenter/],
  ["a widget is scaled at night too", `${WIDGETS}/res/layout-night/rn_widget.xml`, /fitCenter/],
  ["a tap starts the app directly", `${WIDGETS_JAVA}/RNWidget.java`, /PendingIntent\.getActivity/],
  [
    "CJK stands on its baseline",
    `${WIDGETS_JAVA}/builder/widget/TextWidget.java`,
    /setFallbackLineSpacing\(false\)/,
  ],
])("%s", (_, file, patched) => {
  expect(readFileSync(join(REPO, "node_modules", file), "utf8")).toMatch(patched);
});

test("iOS compiles react-native-svg, since Expo's ready-made copy lacks the patch", async () => {
  const resolve = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];
  const linked = await run("npx", ["--no", "--", ...resolve], { cwd: join(REPO, "frontend") });
  expect(linked).toMatch(/"buildFromSource":\[[^\]]*"react-native-svg"/);
});
