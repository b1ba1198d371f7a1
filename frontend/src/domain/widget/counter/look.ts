import { accentNamed, DEFAULT_ACCENT } from "@/domain/accents";

import { type Day, daysBetween, EARLIEST_DAY } from "../../calendar";
import { oneLine } from "../../oneLine";
import { allowanceFor } from "../../plus/allowance";
import type { Counter, OwnDate, Photo, WidgetConfig } from "../../records/model";
import { DEFAULT_WIDGET } from "../../records/read";
import { type FilteredPhoto, filteredPhotoOf } from "../images/widgetImage";
import type { CountingKind } from "../kinds";
import { COLLAGES, NUMBER_FONTS } from "../options";
import { styleNamed } from "../styles";
import type { Choices, WidgetStyle } from "../styles/WidgetStyle";

/** All that is saved about the couple and bears on their widget. */
export interface WidgetSubject {
  counter: Counter;
  config: WidgetConfig;
  photos: readonly Photo[];
  dates: readonly OwnDate[];
  accent: string;
  locale: string;
  /** "Keep it quiet": no occasion is celebrated. */
  isQuiet: boolean;
}

/** What the widget makes of that, with Plus or without. */
export interface Look extends Pick<WidgetSubject, "counter" | "dates" | "locale" | "isQuiet"> {
  kind: CountingKind;
  hasPlus: boolean;
  style: WidgetStyle;
  choices: Choices;
  caption: string;
  rotates: boolean;
  photos: readonly FilteredPhoto[];
  /** The date that takes the place of the couple's count. */
  shownDate: OwnDate | undefined;
  /** The date that is next for as long as it is still to come, however far off. */
  leadingDateId: string | null;
}

export function lookOf(subject: WidgetSubject, hasPlus: boolean): Look {
  const { counter, locale, isQuiet } = subject;
  const allowance = allowanceFor(hasPlus);
  const dates = allowance.dateOnWidget ? subject.dates : [];
  const config = allowance.widgetStudio ? subject.config : DEFAULT_WIDGET;
  const style = styleNamed(config.style);
  const accent = accentNamed(allowance.accents ? subject.accent : DEFAULT_ACCENT);
  const photos = photosInUse(subject, config).slice(0, allowance.photos);
  return {
    kind: "counter",
    counter,
    dates,
    locale,
    isQuiet,
    hasPlus,
    style,
    choices: {
      font: NUMBER_FONTS[config.font]?.font ?? style.font,
      accent: { shape: accent.shape, light: accent.text, deep: accent.gradient[0] },
      collage:
        photos.length > 1 && Object.hasOwn(COLLAGES, config.collage) ? config.collage : "none",
    },
    caption: oneLine(config.caption),
    rotates: config.rotation,
    photos: photos.map((photo) => filteredPhotoOf(photo, config.filter)),
    shownDate: dates.find(({ id }) => id === config.displayedDateId),
    leadingDateId: config.displayedDateId,
  };
}

/** The Counter's look as another widget wears it. They share their images. */
export function lookFor(kind: CountingKind, look: Look, config: WidgetConfig): Look {
  if (kind === "counter") return look;
  // Side by side, the two show different photos of a rotation.
  const photos = startingAt(look.photos, look.rotates ? Math.floor(look.photos.length / 2) : 0);
  return {
    ...look,
    kind,
    photos,
    caption: "",
    shownDate: undefined,
    leadingDateId: config.countdownDateId,
  };
}

/** The day's photo and a collage's second. It follows from the date alone, so both phones agree. */
export function photosOn({ photos, rotates, choices }: Look, day: Day): FilteredPhoto[] {
  const first = rotates ? daysBetween(EARLIEST_DAY, day) % photos.length : 0;
  return startingAt(photos, first).slice(0, choices.collage === "none" ? 1 : 2);
}

function photosInUse({ photos, counter }: WidgetSubject, config: WidgetConfig): readonly Photo[] {
  if (config.rotation) return photos;
  const active = photos.findIndex(({ id }) => id === counter.activePhotoId);
  return startingAt(photos, Math.max(active, 0)).slice(0, config.collage === "none" ? 1 : 2);
}

function startingAt<Item>(items: readonly Item[], index: number): Item[] {
  return [...items.slice(index), ...items.slice(0, index)];
}
