import { plusDays } from "@/domain/calendar";
import type { Counter, WidgetConfig } from "@/domain/records/model";
import { DEFAULT_WIDGET } from "@/domain/records/read";
import { type Look, lookOf } from "@/domain/widget/counter/look";

import { PICTURE_SIZE, samplePicture } from "../samples/pictures";

export interface Sample {
  days: number;
  /** The addresses of its photos. */
  uris: string[];
  accent?: string;
  counter?: Partial<Counter>;
  config?: Partial<WidgetConfig>;
}

export const TODAY = "2027-01-07";

export const drawn = (...indexes: number[]): string[] =>
  indexes.map((index) => samplePicture(index).uri);

const painted = (content: string): string[] => [
  `data:image/svg+xml;base64,${btoa(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 150">${content}</svg>`)}`,
];
const plain = (fill: string): string => `<rect width="120" height="150" fill="${fill}"/>`;
const CHECKS = `<pattern id="busy" width="8" height="8" patternUnits="userSpaceOnUse" patternTransform="rotate(25)">
  <path d="M0 0h8v8H0z" fill="#fff"/><path d="M0 0h4v4H0z"/><path d="M4 4h4v4H4z" fill="#0a6"/><path d="M4 0h4v4H4z" fill="#fd0"/>
</pattern>`;

/** The shortest and longest counts and captions, on the hardest photos and on none. */
export const HARD_CASES: Sample[] = [
  { days: 847, uris: drawn(0) },
  { days: 7, uris: [] },
  { days: 21_390, uris: painted(plain("#fff")), accent: "sky" },
  {
    days: 21_390,
    uris: [...painted(CHECKS + plain("url(#busy)")), ...painted(plain("#000"))],
    accent: "amber",
    counter: { countFormat: "ymd", label: "Since we met" },
    config: { caption: "Wherever you are is home to me", collage: "side" },
  },
];

export function sampleLook(
  { days, uris, accent = "red", counter, config }: Sample,
  style: string,
): Look {
  const photo = {
    ...PICTURE_SIZE,
    focus: samplePicture(0).focus,
    addedBy: "",
    key: "",
    createdAt: 0,
  };
  const subject = {
    counter: {
      startDate: plusDays(TODAY, -days),
      startDateSetBy: null,
      label: "Together",
      countFormat: "days" as const,
      firstDayIsOne: false,
      everyHundredDays: false,
      activePhotoId: null,
      activeDateId: null,
      createdAt: 0,
      ...counter,
    },
    config: { ...DEFAULT_WIDGET, ...config, style },
    photos: uris.map((_, order) => ({ ...photo, id: String(order), order })),
    dates: [],
    accent,
    locale: "en-GB",
  };
  return lookOf(subject, true);
}
