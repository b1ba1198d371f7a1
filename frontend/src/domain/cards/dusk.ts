import type { Accent } from "../accents";
import { mixed, withAlpha } from "../color";
import type { Size } from "../geometry";
import { disc, heart, repeated, traced } from "./art";
import { box, filled, gradient } from "../widget/layers";
import { PALETTE } from "../widget/palette";
import { stretched } from "../widget/path";
import type { Layer } from "../widget/scene";

const GLOW = "#FFD9A8";
const SQUARE = { width: 100, height: 100 };

/** Far to near. The last one has its top in the middle, 84% of the way down. */
const HILLS = [
  "M0 66 C12 60 22 62 34 70 C46 78 58 78 70 70 C82 62 92 62 100 65 L100 100 L0 100 Z",
  "M0 78 C14 72 26 76 40 81 C56 86 76 72 100 76 L100 100 L0 100 Z",
  "M0 95 C20 90 34 84 50 84 C66 84 80 90 100 94 L100 100 L0 100 Z",
];

/** Two who sit side by side, seen from behind, one leaning on the other. */
const SITTERS = [
  "M8 100 C8 86 14 80 15 66 C16 50 20 44 31 41 L32 33 L43 33 L44 41 C56 44 58 52 58 66 L58 100 Z",
  "M37 9 C45 9 49 15 49 23 C49 31 44 37 37 37 C30 37 26 31 26 23 C26 15 30 9 37 9 Z",
  "M50 100 L50 56 C54 50 62 48 72 50 C82 52 83 62 84 72 C85 84 92 88 92 100 Z",
  "M57 22 C66 19 72 25 74 34 C75 42 79 46 77 53 L56 54 C54 48 50 42 49 36 C48 30 51 24 57 22 Z",
];

/** The picture on a card with no photo: two on a hill, watching the sun go down. */
export function dusk({ width, height }: Size, { shape, gradient: [, deep] }: Accent): Layer[] {
  const sky = box(0, 0, width, height);
  const unit = Math.min(width, height) / 100;
  const shade = mixed(deep, PALETTE.night, 0.72);
  const hillColors = [mixed(shape, deep, 0.45), mixed(deep, PALETTE.night, 0.2), shade];
  const sun = { x: width / 2, y: height * 0.84 - unit * 22 };
  const seat = box(sun.x - unit * 13, height * 0.84 - unit * 24, unit * 26, unit * 26);
  const star = (index: number): Layer => {
    const [x, y] = [((index * 0.618) % 1) * width, ((index * index * 0.137) % 0.36) * height];
    return disc(x, y, unit * (0.15 + (index % 3) * 0.08), withAlpha(PALETTE.paper, 0.7));
  };

  return [
    gradient(sky, [
      mixed(deep, PALETTE.plum, 0.6),
      mixed(shape, deep, 0.3),
      mixed(shape, GLOW, 0.6),
      GLOW,
    ]),
    ...repeated(26, (index) => star(index + 1)),
    ...[44, 35].map((radius) => disc(sun.x, sun.y, unit * radius, withAlpha(GLOW, 0.14))),
    disc(sun.x, sun.y, unit * 26, mixed(GLOW, PALETTE.paper, 0.55)),
    ...HILLS.map((hill, index) =>
      filled(sky, hillColors[index] ?? shade, stretched(traced(hill), SQUARE, sky)),
    ),
    ...SITTERS.map((part) => filled(seat, shade, stretched(traced(part), SQUARE, seat))),
    heart(sun.x + unit * 2, seat.y - unit * 3.5, unit * 5, shape, 12),
  ];
}
