import { describe, expect, test } from "vitest";

import { accentNamed, ACCENTS } from "@/domain/accents";

import { colors } from "./colors";

const SURFACES = [colors.ground, colors.plum, colors.card, colors.raised, colors.input];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function worstContrast(color, grounds) {
  const ratios = grounds.map((ground) => (luminance(color) + 0.05) / (luminance(ground) + 0.05));
  return Math.min(...ratios);
}

test.each(["text", "secondary", "muted", "gold", "green", "danger"])(
  "%s meets WCAG AA on every surface",
  (name) => expect(worstContrast(colors[name], SURFACES)).toBeGreaterThanOrEqual(4.5),
);

describe.each(Object.entries(ACCENTS))("the %s accent", (_, { text, shape, gradient }) => {
  test("can be read as text", () => {
    expect(worstContrast(text, SURFACES)).toBeGreaterThanOrEqual(4.5);
  });

  test("can be seen as a shape", () => {
    expect(worstContrast(shape, SURFACES)).toBeGreaterThanOrEqual(3);
  });

  test("carries white text on a button", () => {
    expect(worstContrast(colors.white, gradient)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(["aurora", "constructor"])("the unknown accent %s is red", (name) => {
  expect(accentNamed(name)).toBe(ACCENTS.red);
});
