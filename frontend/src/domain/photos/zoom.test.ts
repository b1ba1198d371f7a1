import { expect, test } from "vitest";

import { fitInside, followFingers, NO_ZOOM, toggleZoom } from "./zoom";

const stage = { width: 400, height: 600 };
const layout = { stage, picture: fitInside({ width: 2000, height: 1000 }, stage) };
const at = (...xs) => xs.map((x) => ({ x, y: 0 }));

test("a pinch keeps the picture under the fingers, between its whole and five times that", () => {
  expect(followFingers(NO_ZOOM, at(0, 100), at(-50, 150), layout)).toEqual({
    scale: 2,
    x: -50,
    y: 0,
  });
  expect(followFingers(NO_ZOOM, at(-1, 1), at(-150, 150), layout).scale).toBe(5);
  expect(followFingers(NO_ZOOM, at(0, 100), at(40, 60), layout)).toEqual(NO_ZOOM);
});

test("a drag stops at the picture's edge, and a finger that joins moves nothing", () => {
  const zoom = { scale: 2, x: 0, y: 0 };
  expect(followFingers(zoom, at(0), [{ x: 900, y: 900 }], layout)).toEqual({ ...zoom, x: 200 });
  expect(followFingers(zoom, at(0), at(0, 100), layout)).toBe(zoom);
});

test("a double tap zooms in on its point, and another shows the whole", () => {
  const zoomed = toggleZoom(NO_ZOOM, { x: 100, y: 0 }, layout);
  expect(zoomed).toEqual({ scale: 2.5, x: -150, y: 0 });
  expect(toggleZoom(zoomed, { x: 0, y: 0 }, layout)).toEqual(NO_ZOOM);
});
