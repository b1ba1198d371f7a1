import { type Translate, translator } from "@/locales";

import { NOTE_DESIGNS } from "./scenes";
import { ANNOUNCEMENTS, UNNAMED_PARTNER } from "./words";
import { WIDGET_FORMAT } from "../widget/container";
import { NOTE_AGES } from "../widget/noteAges";
import type { NoteTemplates } from "../widget/noteFiles";
import type { Scene, Slots } from "../widget/scene";
import { withFits } from "../widget/text/fitSlots";

/** `nickname` is the partner's: empty if they gave none, and null while the two are not sharing. */
export function noteTemplates(
  nickname: string | null,
  hideText: boolean,
  locale: string,
): NoteTemplates {
  const t = translator(locale);
  const designs = labelledDesigns(Boolean(nickname), t);
  const isSharing = nickname !== null;
  const slots = {
    partner: nickname ?? "",
    signature: isSharing ? nickname || t(UNNAMED_PARTNER) : "",
    waiting: t(isSharing ? "The next note lands here" : "Share SinceWe to trade notes"),
    hidden: t(ANNOUNCEMENTS.text),
    drawing: t(ANNOUNCEMENTS.drawing),
    age: "",
  };
  // Every design has the same foot, so one is enough to fit an age or a tug.
  const oneDesign = Object.values(designs.text);
  return {
    format: WIDGET_FORMAT,
    hideText,
    designs,
    slots: withFits(Object.values(designs).flatMap(Object.values<Scene>), slots),
    ages: NOTE_AGES.map(({ days, words }) => {
      const age = t(words);
      return { days, slots: withFits(oneDesign, { age, spokenAge: days > 0 ? ` (${age})` : "" }) };
    }),
    tug: withFits(oneDesign, tugSlots(t)),
  };
}

export function tugSlots(t: Translate): Slots {
  const tug = t(ANNOUNCEMENTS.tug);
  return { tug, tugSpoken: `${tug}. `, signature: "" };
}

function labelledDesigns(isNamed: boolean, t: Translate): NoteTemplates["designs"] {
  // These stay slots, for the widget to fill.
  const [name, text] = ["{partner}", "{text}"];
  return {
    empty: NOTE_DESIGNS.empty("{waiting}"),
    hidden: NOTE_DESIGNS.hidden(
      t(isNamed ? "{name} left you a note" : "Your partner left you a note", { name }),
    ),
    text: NOTE_DESIGNS.text(
      t(isNamed ? "Note from {name}: {text}" : "Note from your partner: {text}", { name, text }),
    ),
    drawing: NOTE_DESIGNS.drawing(
      t(isNamed ? "A drawing from {name}" : "A drawing from your partner", { name }),
    ),
    photo: NOTE_DESIGNS.photo(
      t(isNamed ? "A photo from {name}" : "A photo from your partner", { name }),
    ),
  };
}
