import { readdirSync, readFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { STYLES } from ".";
import { COUNTER_DEFAULTS, DEFAULT_WIDGET } from "../../records/read";
import { lookOf } from "../counter/look";
import { previewOf } from "../counter/preview";
import { imageNamed, PIXEL_BUDGETS } from "../images/widgetImage";
import { centreOf } from "../layers";
import { COLLAGES } from "../options";
import { PHOTO_SIZES } from "../scene";
import { imageNames } from "../slots";

const TODAY = "2027-01-07";

const subject = ({ config }) => ({
  counter: { ...COUNTER_DEFAULTS, startDate: "2024-02-14" },
  config: { ...DEFAULT_WIDGET, ...config },
  photos: ["a", "b"].map((id) => ({ id, width: 1536, height: 2048, focus: { x: 0.5, y: 0.12 } })),
  dates: [],
  accent: "red",
  locale: "en-GB",
});

describe.each(Object.keys(STYLES))("the style %s", (style) => {
  it("puts the count before its phrase in Korean, whose unit follows the number", () => {
    const look = lookOf({ ...subject({ config: { style } }), locale: "ko-KR" }, true);
    for (const size of PHOTO_SIZES) {
      const texts = previewOf(look, TODAY, size, []).face.scene.layers.map(({ text }) => text);
      expect(texts.join()).toMatch(/count\}.*(phrase|unit)/i);
    }
  });

  it("lays no words over a stacked collage's second photo", () => {
    const look = lookOf(subject({ config: { style, collage: "stacked" } }), true);
    for (const size of PHOTO_SIZES) {
      const { layers } = previewOf(look, TODAY, size, []).face.scene;
      const { frame } = layers.find(({ image }) => image?.includes("{secondPhoto}"));
      const { x, y } = centreOf(frame);
      const covers = (over) =>
        x > over.x && x < over.x + over.width && y > over.y - 15 && y < over.y + over.height;
      expect(layers.filter((layer) => layer.kind === "text" && covers(layer.frame))).toEqual([]);
      expect(frame.width / frame.height).toBeLessThan(3.8);
    }
  });

  it.each(Object.keys(COLLAGES))(
    "keeps to its pixel budget, and the focus in view: collage %s",
    (collage) => {
      const look = lookOf(subject({ config: { style, collage } }), true);
      for (const size of PHOTO_SIZES) {
        const { face, pictures } = previewOf(look, TODAY, size, ["first", "second"]);
        const names = imageNames(face);
        const pixels = names
          .map(imageNamed)
          .reduce((sum, { pixels }) => sum + pixels.width * pixels.height, 0);
        expect(pixels).toBeGreaterThan(0);
        expect(pixels).toBeLessThanOrEqual(PIXEL_BUDGETS[size]);
        for (const { crop } of names.map((name) => pictures[name].original)) {
          expect(crop.y).toBeLessThan(2048 * 0.12);
          expect(crop.y + crop.height).toBeGreaterThan(2048 * 0.12);
        }
      }
    },
  );
});

it("has no renderer that names a style", () => {
  const frontend = new URL("../../../../", import.meta.url);
  const sources = readdirSync(frontend)
    .filter((folder) => folder === "src" || folder === "targets")
    .flatMap((folder) =>
      readdirSync(new URL(folder, frontend), { recursive: true }).map(
        (name) => `${folder}/${name}`,
      ),
    );
  const renderers = sources.filter((name) =>
    /^(targets\/widgets\/.*\.swift|src\/(components|adapters)\/.*widget.*\/\w+\.tsx?)$/i.test(name),
  );
  expect(renderers.length).toBeGreaterThan(3);
  const naming = new RegExp(`"(${Object.keys(STYLES).join("|")})"|widget/styles`);
  expect(
    renderers.filter((name) => naming.test(readFileSync(new URL(name, frontend), "utf8"))),
  ).toEqual([]);
});
