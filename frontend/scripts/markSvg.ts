import { MARK } from "../src/constants/mark";
import type { Point } from "../src/domain/geometry";

export interface Artwork {
  thread: string;
  /** From top to bottom; transparent if left out. */
  ground?: readonly [string, string];
  /** The side of the square in the mark's units. Below the mark's width, the ends run off it. */
  span: number;
  /** Draws one flat stroke this wide, for sizes and uses where the twist can't show. */
  flatWidth?: number;
}

/** One twist of the thread lying flat: x runs along the thread and y across it. */
const PLY =
  "M-3.9 1.5C-1.6 .9 -1.1 -2.3 1.9 -2.3C2.9 -2.3 3.5 -2 3.9 -1.5C1.6 -.9 1.1 2.3 -1.9 2.3C-2.9 2.3 -3.5 2 -3.9 1.5";
const PLY_SPACING = 3.1;
const STEP = 0.05;

function pointsAlong(path: string, samplesPerCurve: number): Point[] {
  const numbers = path.match(/-?[\d.]+/g)?.map(Number) ?? [];
  const curves = (numbers.length - 2) / 6;
  return Array.from({ length: curves * samplesPerCurve }, (_, sample) => {
    const first = Math.floor(sample / samplesPerCurve) * 6;
    const t = (sample % samplesPerCurve) / samplesPerCurve;
    const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
    const blend = (axis: number): number =>
      weights.reduce((sum, weight, at) => sum + weight * Number(numbers[first + at * 2 + axis]), 0);
    return { x: blend(0), y: blend(1) };
  });
}

/** The mark's middle line in even steps, each with the way that it is heading. */
function spine(): (Point & { heading: number })[] {
  const steps: ReturnType<typeof spine> = [];
  let last = { x: 0, y: 0 };
  for (const point of pointsAlong(MARK.path, 50_000)) {
    const [dx, dy] = [point.x - last.x, point.y - last.y];
    if (Math.hypot(dx, dy) < STEP) continue;
    steps.push({ ...point, heading: Math.atan2(dy, dx) });
    last = point;
  }
  return steps.slice(1);
}

/** Plies bent along the mark and laid one over the last, so the thread passes over itself. */
function plyOutlines(): string[] {
  const steps = spine();
  const outline = pointsAlong(PLY, 12);
  const count = Math.floor((steps.length * STEP) / PLY_SPACING) - 1;
  return Array.from({ length: count }, (_, ply) =>
    outline
      .flatMap(({ x, y }) => {
        const at = steps[Math.round(((ply + 1.3) * PLY_SPACING + x) / STEP)];
        return at ? [at.x - y * Math.sin(at.heading), at.y + y * Math.cos(at.heading)] : [];
      })
      .join(" "),
  );
}

function flatStroke(color: string, width: number): string {
  return `<path d="${MARK.path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** The mark alone, for the web pages. */
export function plainMarkSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.width} ${MARK.height}">${flatStroke(color, 4)}</svg>\n`;
}

export function markSvg({ thread, ground, span, flatWidth }: Artwork, pixels: number): string {
  const [x, y] = [(MARK.width - span) / 2, (MARK.height - span) / 2 - 2];
  const ply = (points: string): string => `
    <polygon points="${points}" fill="${thread}"/>
    <polygon points="${points}" fill="url(#sheen)" stroke="black" stroke-opacity="0.14" stroke-width="0.16"/>`;
  const mark = flatWidth
    ? flatStroke(thread, flatWidth)
    : `<g filter="url(#lift)">${plyOutlines().map(ply).join("")}</g>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${x} ${y} ${span} ${span}">
      <defs>
        <linearGradient id="ground" x2="0" y2="1">
          ${ground?.map((color, at) => `<stop offset="${at}" stop-color="${color}"/>`).join("") ?? ""}
        </linearGradient>
        <radialGradient id="sheen">
          <stop offset="0" stop-color="white" stop-opacity="0.16"/>
          <stop offset="0.5" stop-color="white" stop-opacity="0"/>
          <stop offset="0.5" stop-opacity="0"/>
          <stop offset="1" stop-opacity="0.14"/>
        </radialGradient>
        <filter id="lift"><feDropShadow dx="0" dy="1.1" stdDeviation="1.1" flood-opacity="0.3"/></filter>
      </defs>
      <rect x="${x}" y="${y}" width="${span}" height="${span}" fill="url(#ground)"/>
      ${mark}
    </svg>`;
}
