import { plusDays } from "@/domain/calendar";
import { fitted } from "@/domain/notes/scenes";
import { noteTemplates } from "@/domain/notes/templates";
import type { Counter, OwnDate, WidgetConfig } from "@/domain/records/model";
import { COUNTER_DEFAULTS, DEFAULT_WIDGET } from "@/domain/records/read";
import { WIDGET_FORMAT } from "@/domain/widget/container";
import { type Look, lookFor, lookOf } from "@/domain/widget/counter/look";
import type { CountingKind } from "@/domain/widget/kinds";
import { type NoteSize, notesFace } from "@/domain/widget/noteFiles";
import type { Face } from "@/domain/widget/scene";

import { PICTURE_SIZE, samplePicture } from "../samples/pictures";

export interface Sample {
  days: number;
  /** The addresses of its photos. */
  uris: string[];
  kind?: CountingKind;
  /** The title of a date that the widget counts to, or from if `daysAhead` is below 0. */
  title?: string;
  daysAhead?: number;
  locale?: string;
  accent?: string;
  counter?: Partial<Counter>;
  config?: Partial<WidgetConfig>;
}

export const TODAY = "2027-01-07";

export const LOCALE = "en-GB";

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

/** The longest labels, titles and captions, in Latin, Cyrillic, Japanese and emoji. */
export const LONG_TEXTS: Sample[] = [
  {
    days: 847,
    uris: drawn(1),
    title: "Our honeymoon in New Zealand",
    config: { caption: "Anh yêu em nhiều" },
  },
  {
    days: 847,
    uris: drawn(2, 5),
    counter: { label: "Inês & João" },
    config: { caption: "ЛЮБЛЮ ЖДУ ЦЕЛУЮ МОЮ МАШУ ЛЮБЛЮ", collage: "stacked" },
  },
  {
    days: 847,
    uris: drawn(4),
    kind: "countdown",
    title: "ふたりの初めての海外旅行、ニュージーランドへ出発する日。ずっと楽しみにしていたね",
  },
  { days: 1000, uris: drawn(3), counter: { label: "👩‍❤️‍👨🥰💞".repeat(8) } },
];

/** An occasion, a countdown, and a caption of the usual length. */
export const SPECIAL_DAYS: Sample[] = [
  { days: 100, uris: drawn(0) },
  { days: 847, uris: drawn(9), kind: "countdown" },
  { days: 847, uris: drawn(11), title: "Lisbon", config: { caption: "Still my favourite person" } },
  { days: 1000, uris: drawn(13), kind: "countdown", accent: "lilac" },
];

export const NOTES = [
  "Miss you",
  "I miss you so much today. The flat is far too quiet without you, and the cat has taken your side of the bed. Come home soon, my love, please!",
  "One\nTwo\nThree\nFour\nFive\nSix\nSeven\nEight\nNine\nTen",
  "Anh nhớ em nhiều lắm",
  "Люблю тебя, жду и целую. Возвращайся скорее домой, без тебя здесь слишком тихо, а кот уже занял твою половину кровати. Скучаю очень сильно!",
  "今日もおつかれさま。早く会いたいなぁ。「おかえり」って言える日まで、あとちょっとだね。".repeat(
    3,
  ),
  "🥰💞👩‍❤️‍👨😘".repeat(35),
  "Good morning ☀️ coffee's on me 🥰",
];

export function sampleLook(
  {
    days,
    uris,
    kind = "counter",
    title,
    daysAhead = 71,
    locale = LOCALE,
    accent = "red",
    ...changes
  }: Sample,
  style: string,
): Look {
  const photo = {
    ...PICTURE_SIZE,
    focus: samplePicture(0).focus,
    addedBy: "",
    key: "",
    createdAt: 0,
  };
  const dates = title
    ? [
        {
          id: "date",
          title,
          date: plusDays(TODAY, daysAhead),
          kind: "milestone",
          createdAt: Date.parse(plusDays(TODAY, -100)),
        } as OwnDate,
      ]
    : [];
  const config = {
    ...DEFAULT_WIDGET,
    displayedDateId: "date",
    countdownDateId: "date",
    ...changes.config,
    style,
  };
  const counter = {
    ...COUNTER_DEFAULTS,
    startDate: plusDays(TODAY, -days),
    createdAt: 0,
    ...changes.counter,
  };
  const photos = uris.map((_, order) => ({ ...photo, id: String(order), order }));
  const look = lookOf({ counter, config, photos, dates, accent, locale, isQuiet: false }, true);
  return lookFor(kind, look, config);
}

export function sampleNote(
  text: string,
  size: NoteSize,
  partner = "Alex",
  daysOld = 0,
  locale = LOCALE,
): Face {
  const note = {
    format: WIDGET_FORMAT,
    id: "",
    kind: "text",
    sentOn: plusDays(TODAY, -daysOld),
    slots: fitted({ text }),
  } as const;
  return notesFace(noteTemplates(partner, false, locale), [note], TODAY, size)!;
}
