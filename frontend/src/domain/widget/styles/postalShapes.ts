import type { Point, Size } from "../../geometry";
import { pathOf, type Step } from "../path";
import type { Path } from "../scene";

/** A rectangle with a half-round bite about every `pitch` points. */
export function perforatedPath({ width, height }: Size, pitch: number): Path {
  return pathOf([
    ["M", 0, 0],
    ...bittenEdge({ x: 0, y: 0 }, { x: 1, y: 0 }, width, pitch),
    ...bittenEdge({ x: width, y: 0 }, { x: 0, y: 1 }, height, pitch),
    ...bittenEdge({ x: width, y: height }, { x: -1, y: 0 }, width, pitch),
    ...bittenEdge({ x: 0, y: height }, { x: 0, y: -1 }, height, pitch),
    ["Z"],
  ]);
}

export function stripesPath({ width, height }: Size, pitch: number): Path {
  const thickness = pitch * 0.3;
  return pathOf(
    repeated(Math.ceil(width / pitch), (index) => [
      ["M", index * pitch, height],
      ["L", index * pitch + height, 0],
      ["L", index * pitch + height + thickness, 0],
      ["L", index * pitch + thickness, height],
      ["Z"],
    ]),
  );
}

export function wavesPath({ width: w, height }: Size): Path {
  const swell = height / 2;
  return pathOf(
    repeated(3, (index) => {
      const y = index * swell;
      return [
        ["M", 0, y],
        ["C", w * 0.2, y - swell, w * 0.3, y + swell, w / 2, y],
        ["C", w * 0.7, y - swell, w * 0.8, y + swell, w, y],
      ];
    }),
  );
}

function bittenEdge(start: Point, heading: Point, length: number, pitch: number): Step[] {
  const bites = Math.round(length / pitch);
  const radius = pitch * 0.26;
  const depth = (radius * 4) / 3;
  const at = (along: number, inward = 0): [number, number] => [
    start.x + heading.x * along - heading.y * inward,
    start.y + heading.y * along + heading.x * inward,
  ];
  const bitten = repeated(bites, (index) => {
    const middle = ((index + 0.5) * length) / bites;
    const [from, to] = [middle - radius, middle + radius];
    return [
      ["L", ...at(from)],
      ["C", ...at(from, depth), ...at(to, depth), ...at(to)],
    ];
  });
  return [...bitten, ["L", ...at(length)]];
}

function repeated(times: number, steps: (index: number) => Step[]): Step[] {
  return Array.from({ length: times }, (_, index) => steps(index)).flat();
}
