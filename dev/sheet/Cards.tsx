import type { ReactNode } from "react";

import { CardLayers } from "@/components/cards/CardLayers";
import { CardWindow } from "@/components/cards/CardWindow";
import { ACCENTS } from "@/domain/accents";
import { formatDay } from "@/domain/calendar";
import { CARD_SIZE, type CardDesign, type CardWords } from "@/domain/cards/card";
import { dusk } from "@/domain/cards/dusk";
import { yearFigures, yearSpan } from "@/domain/cards/ourYear";
import { BIRTHDAY_STYLES, MILESTONE_STYLES, YEAR_STYLES } from "@/domain/cards/styles";
import { occasionWords } from "@/domain/cards/words";
import { isBirthday } from "@/domain/milestones/birthday";
import { occasionAt } from "@/domain/milestones/cardRoute";
import { COUNTER_DEFAULTS } from "@/domain/records/read";
import { translator } from "@/locales";

import { LONG_TEXTS, NOTES, TODAY } from "./samples";
import { ownDate } from "../samples/dates";

const SCALE = 0.25;
const COUNTER = { ...COUNTER_DEFAULTS, startDate: "2023-11-30", createdAt: 0 };
const TITLES = LONG_TEXTS.flatMap(({ title }) => title ?? []);
const DATES = [
  ownDate({ id: "trip", title: TITLES.at(-1)!, date: TODAY, kind: "countdown" }),
  ownDate({ id: "mia", title: "Mia", date: "1996-11-20", kind: "birthday" }),
];

/** Every card style, with a short count, a long one, and a word in the count's place. */
export function Cards({ locale }: { locale: string }): ReactNode {
  const t = translator(locale);
  const span = yearSpan(COUNTER.startDate, 3, "UTC");
  const year = {
    ...yearFigures(COUNTER, span, { notesSent: 1204, photosAdded: 20 }, Date.parse(TODAY), locale),
    photos: [],
    heartedNotes: [],
    moments: TITLES.map((title) => ({ title, date: formatDay(TODAY, locale, "dayAndMonth") })),
  };
  const note = { id: "", text: NOTES[1]!, author: "Alex" };
  return [
    YEAR_STYLES.map(({ id, design }) => card(id, design(ACCENTS.red, year, t, note), year.words)),
    ...["year_2", "d1000", "trip", "mia"].map((key) => {
      const occasion = occasionAt({ key, years: "30" }, COUNTER, DATES)!;
      const words = occasionWords(occasion, COUNTER, TODAY, locale);
      const styles = isBirthday(occasion) ? BIRTHDAY_STYLES : MILESTONE_STYLES;
      return styles.map(({ id, design }) => card(id, design(ACCENTS.red, words, t), words));
    }),
  ];
}

function card(
  key: string,
  { behind, photo, inFront, slots }: CardDesign,
  words: CardWords,
): ReactNode {
  const [width, height] = [CARD_SIZE.width * SCALE, CARD_SIZE.height * SCALE];
  return (
    <div key={key} style={{ position: "relative", overflow: "hidden", width, height }}>
      <CardLayers layers={behind} size={CARD_SIZE} scale={SCALE} />
      <CardWindow {...photo} scale={SCALE}>
        <CardLayers layers={dusk(photo.frame, ACCENTS.red)} size={photo.frame} scale={SCALE} />
      </CardWindow>
      <CardLayers layers={inFront} size={CARD_SIZE} scale={SCALE} slots={{ ...words, ...slots }} />
    </div>
  );
}
