import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { cropAround } from "./crop";
import { storedSize } from "./intake";
import { ordersAfterMove } from "./order";

describe("cropAround", () => {
  test("keeps faces in a portrait's top quarter on a medium widget", () => {
    const crop = cropAround(
      { width: 1536, height: 2048 },
      { x: 0.5, y: 0.125 },
      { width: 364, height: 170 },
    );
    expect(crop).toEqual({ x: 0, y: 0, width: 1536, height: 717 });
  });

  test("always stays inside the image, spans one side of it and holds the focus", () => {
    const side = fc.integer({ min: 1, max: 5000 });
    const size = fc.record({ width: side, height: side });
    const fraction = fc.integer({ min: 0, max: 1000 }).map((part) => part / 1000);
    const point = fc.record({ x: fraction, y: fraction });
    fc.assert(
      fc.property(size, point, size, (image, focus, frame) => {
        const crop = cropAround(image, focus, frame);
        expect(crop.width === image.width || crop.height === image.height).toBe(true);
        for (const [axis, length] of [
          ["x", "width"],
          ["y", "height"],
        ]) {
          const marks = [
            0,
            crop[axis],
            focus[axis] * image[length],
            crop[axis] + crop[length],
            image[length],
          ];
          expect(marks).toEqual(marks.toSorted((a, b) => a - b));
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
  [1080, 10_000, 1000, 9259],
  [10_800, 2400, 4500, 1000],
  [1170, 16_000, 855, 11_694],
  [40_000, 2, 16_384, 1],
])("a %i by %i photo is stored at %i by %i", (width, height, ...stored) => {
  expect(Object.values(storedSize({ width, height }))).toEqual(stored);
});

describe("ordersAfterMove", () => {
  const line = (...orders) => orders.map((order, at) => ({ id: "abcd"[at], order }));

  test("changes only the two that trade places", () => {
    expect(ordersAfterMove(line(0, 1, 2, 3), "c", -1)).toEqual({
      c: { order: 1 },
      b: { order: 2 },
    });
  });

  test("parts photos that two phones gave the same order", () => {
    expect(ordersAfterMove(line(0, 1, 1), "b", 1)).toEqual({ b: { order: 2 } });
  });

  test("stops at the ends, and ignores a photo that is gone", () => {
    expect(ordersAfterMove(line(0, 1, 2), "a", -1)).toEqual({});
    expect(ordersAfterMove(line(0, 1, 2), "c", 1)).toEqual({});
    expect(ordersAfterMove(line(0, 1, 2), "gone", 1)).toEqual({});
  });
});
