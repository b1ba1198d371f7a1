import type { Point, Size } from "@/domain/geometry";

import {
  birds,
  type Chance,
  chanceFrom,
  clouds,
  glitter,
  grass,
  pines,
  ridge,
  skyline,
  stars,
} from "./scenery";
import { HOLDING_HANDS, SITTING } from "./silhouettes";

export const PICTURE_SIZE: Size = { width: 1200, height: 1500 };

interface Light {
  /** From overhead down to the horizon. */
  sky: [string, string, string, string];
  sun: string;
  haze: string;
  ink: string;
}

const LIGHTS: Light[] = [
  {
    sky: ["#232052", "#7B3B7A", "#EC6F66", "#FFC98A"],
    sun: "#FFF1CF",
    haze: "#7A3566",
    ink: "#1C1026",
  },
  {
    sky: ["#173B63", "#5878A5", "#F4A099", "#FFDDB0"],
    sun: "#FFF8E6",
    haze: "#34507F",
    ink: "#0F1730",
  },
  {
    sky: ["#070C2B", "#16295E", "#3B62A0", "#9CC3DD"],
    sun: "#F4F8FF",
    haze: "#1D3470",
    ink: "#060A1E",
  },
  {
    sky: ["#5B2140", "#C2453F", "#F58F3E", "#FFDD8A"],
    sun: "#FFFBE0",
    haze: "#93333A",
    ink: "#2A0F1A",
  },
  {
    sky: ["#3D3A85", "#9A6FBF", "#F7A3C0", "#FFE3CF"],
    sun: "#FFFFFF",
    haze: "#6B4A9C",
    ink: "#211540",
  },
];

const HORIZON = 1000;

type Land = (light: Light, chance: Chance, sunX: number) => string;

const water: Land = ({ sun }, chance, sunX) =>
  `<rect y="${HORIZON}" width="1200" height="500" fill="url(#water)"/>` +
  glitter(chance, sunX, HORIZON, sun);

const hills: Land = ({ haze, ink }, chance, x) =>
  [0, 1, 2].map((n) => ridge(chance, 930 + n * 70, 70, haze, 0.3 + n * 0.22)).join("") +
  `<path d="M-200 1330Q${x - 330} 1040 ${x} 1040T1500 1260V1500H-200Z" fill="${ink}"/>` +
  grass(chance, x, 1046, ink);

const sea: Land = (light, chance, x) =>
  water(light, chance, x) +
  `<path d="M${x - 190} 1040H1200v20H${x - 190}Z" fill="${light.ink}"/>` +
  [0, 1, 2, 3, 4]
    .map(
      (n) => `<rect x="${x - 170 + n * 160}" y="1050" width="16" height="330" fill="url(#pile)"/>`,
    )
    .join("");

const forest: Land = ({ haze, ink }, chance, x) =>
  ridge(chance, 900, 150, haze, 0.35) +
  ridge(chance, 1000, 90, haze, 0.7) +
  pines(chance, x, ink) +
  `<path d="M-200 1260Q${x - 400} 1040 ${x} 1040T1500 1180V1500H-200Z" fill="${ink}"/>`;

const city: Land = (light, chance, x) =>
  skyline(chance, x, HORIZON, light.haze, light.sun) +
  water(light, chance, x) +
  `<path d="M0 1040H1200V1290h-20a180 190 0 0 0-360 0h-40a180 190 0 0 0-360 0h-40a180 190 0 0 0-360 0H0Z" fill="${light.ink}"/>`;

const SCENES = [
  { land: hills, couple: HOLDING_HANDS, x: 720 },
  { land: sea, couple: SITTING, x: 740 },
  { land: forest, couple: SITTING, x: 680 },
  { land: city, couple: HOLDING_HANDS, x: 700 },
];

interface SamplePicture {
  svg: string;
  uri: string;
  focus: Point;
}

/** Two people against the sky. Four places in five lights make twenty different pictures. */
export function samplePicture(index: number): SamplePicture {
  const light = LIGHTS[index % LIGHTS.length]!;
  const { land, couple, x } = SCENES[index % SCENES.length]!;
  const { sky, sun, haze, ink } = light;
  const chance = chanceFrom(index);
  const stop = (offset: number, color: string, opacity = 1): string =>
    `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  const downward = (id: string, ...stops: string[]): string =>
    `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1500" viewBox="0 0 1200 1500">
    ${downward("sky", ...sky.map((color, n) => stop([0, 0.4, 0.74, 1][n]!, color)))}
    ${downward("water", stop(0, sky[2]), stop(0.3, haze), stop(1, ink))}
    ${downward("pile", stop(0.4, ink), stop(0.41, ink, 0.45), stop(1, ink, 0))}
    <radialGradient id="glow">${stop(0, sun, 0.8)}${stop(0.4, sky[3], 0.35)}${stop(1, sky[2], 0)}</radialGradient>
    <radialGradient id="cloud">${stop(0, sky[3], 0.42)}${stop(1, sky[2], 0)}</radialGradient>
    <rect width="1200" height="1500" fill="${sky[3]}"/>
    <rect width="1200" height="${HORIZON}" fill="url(#sky)"/>
    ${stars(chance)}
    <circle cx="${x}" cy="800" r="620" fill="url(#glow)"/>
    <circle cx="${x}" cy="800" r="190" fill="${sun}"/>
    ${clouds(chance)}${birds(chance, ink)}${land(light, chance, x)}
    <g transform="translate(${x} 1044) scale(1.08)" fill="${ink}" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">${couple}</g>
  </svg>`;
  const focus = { x: x / PICTURE_SIZE.width, y: 0.56 };
  return { svg, uri: `data:image/svg+xml;base64,${btoa(svg)}`, focus };
}
