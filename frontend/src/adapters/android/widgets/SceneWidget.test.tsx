import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";
import sharp from "sharp";

import { previewOf } from "@/domain/widget/counter/preview";
import { FONTS } from "@/domain/widget/fonts";
import { box, line } from "@/domain/widget/layers";
import { HOME_SIZES } from "@/domain/widget/scene";
import { STYLES } from "@/domain/widget/styles";
import { textLines } from "@/domain/widget/text/textLines";

import { sizeFor, textBox } from "./layout";
import { SceneWidget } from "./SceneWidget";
import { sampleLook, TODAY } from "../../../../../dev/sheet/samples";
import { plainPhoto, toDataUri } from "../../../../../dev/testing/images";

/** Two by two, four by two and four by four cells of a common launcher. */
const FRAMES = {
  small: { width: 156, height: 210 },
  medium: { width: 340, height: 210 },
  large: { width: 340, height: 440 },
};

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];
const propsOf = (tree, wanted) =>
  nodesOf(tree).flatMap(({ type, props }) => (type === wanted ? props : []));

async function pixelsOf(svg) {
  const data = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return Array.from({ length: data.length / 4 }, (_, at) => data.subarray(at * 4, at * 4 + 4));
}

describe.each(Object.keys(STYLES))("%s", (style) => {
  test.each(HOME_SIZES)("goes through the library's tree builder at %s", async (size) => {
    const uris = [toDataUri(await plainPhoto("lime"))];
    const preview = previewOf(sampleLook({ days: 847, uris }, style), TODAY, size, uris);
    const frame = FRAMES[size];
    const tree = buildWidgetTree(<SceneWidget {...preview} frame={frame} />);

    // Java reads each prop by its type, and NaN or Infinity would arrive as null.
    expect(JSON.stringify(tree)).not.toContain(":null");

    const { width, height, margin, accessibilityLabel, clickActionData } = tree.children[0].props;
    expect(width).toBeCloseTo(frame.width);
    expect(margin.top * 2 + height).toBeCloseTo(frame.height);
    expect(accessibilityLabel).toContain("847 days");
    expect(clickActionData).toEqual({ uri: `sincewe://${preview.face.scene.route}` });

    const texts = propsOf(tree, "TextWidget");
    expect(texts.map(({ text }) => text).join()).toContain("847");
    for (const { fontFamily, allowFontScaling, color } of texts) {
      expect(Object.values(FONTS)).toContain(fontFamily);
      expect(allowFontScaling).toBe(false);
      expect(color).toMatch(/^#([\dA-F]{2}){3,4}$/i);
    }

    const [{ svgString }] = propsOf(tree, "SvgWidget");
    const pixels = await pixelsOf(svgString);
    const showsPhoto = pixels.some(([red, green, blue]) => green > 100 + Math.max(red, blue));
    expect(showsPhoto).toBe(Object.keys(preview.pictures).length > 0);
    expect([pixels[0][3], pixels[85 * preview.face.scene.width + 85][3]]).toEqual([0, 255]);
  });
});

test.each(HOME_SIZES)("a launcher's usual cells get the %s scene", (size) => {
  expect(sizeFor(FRAMES[size])).toBe(size);
});

test.each([
  { width: 260, height: 300 },
  { width: 250, height: 165 },
])("a frame of %j, too small for a larger scene's text, gets the small scene", (frame) => {
  expect(sizeFor(frame)).toBe("small");
});

test("a count that our fonts can't write is drawn whole in the phone's, as bold as its own", () => {
  const count = line("100일", box(10, 20, 150, 30), { font: FONTS.serif });
  const scene = { width: 170, height: 170, layers: [count], label: "", route: "/" };
  const widget = <SceneWidget face={{ scene, slots: {} }} pictures={{}} frame={FRAMES.small} />;
  const [{ text, fontFamily, fontWeight }] = propsOf(buildWidgetTree(widget), "TextWidget");
  expect([text, fontFamily, fontWeight]).toEqual(["100일", undefined, "700"]);
});

test("a line stands on its frame's bottom edge, and turns about the frame's centre", () => {
  const layer = line("847", box(10, 20, 100, 30), { font: FONTS.serif, size: 30, align: "left" });
  const [fitted] = textLines(layer, {});
  const ascent = 30 * 0.978;
  const upright = textBox(layer, fitted);
  expect(upright.x).toBeCloseTo(10);
  expect(upright.y + ascent).toBeCloseTo(50);

  const upsideDown = textBox({ ...layer, rotation: 180 }, fitted);
  expect(upsideDown.x + upsideDown.width).toBeCloseTo(110);
  expect(upsideDown.y + upsideDown.height - ascent).toBeCloseTo(20);
});
