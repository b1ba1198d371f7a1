import { type Translate, translator } from "@/locales";

import { NOTE_DESIGNS } from "./scenes";
import { ANNOUNCEMENTS } from "./words";
import { WIDGET_FORMAT } from "../widget/container";
import { NOTE_AGES } from "../widget/noteAges";
import type { NoteTemplates } from "../widget/noteFiles";
import type { Scene, Slots } from "../widget/scene";
import { withFits } from "../widget/text/fitSlots";

/** `partner` is a name, or null while the two are not sharing. */
export function noteTemplates(
  partner: string | null,
  hideText: boolean,
  locale: string,
): NoteTemplates {
  const t = translator(locale);
  const designs = labelledDesigns(t);
  const slots = {
    partner: partner ?? "",
    signature: partner ?? "",
    waiting: t(partner ? "The next note lands here" : "Share SinceWe to trade notes"),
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

function labelledDesigns(t: Translate): NoteTemplates["designs"] {
  // These stay slots, for the widget to fill.
  const [name, text] = ["{partner}", "{text}"];
  return {
    empty: NOTE_DESIGNS.empty("{waiting}"),
    hidden: NOTE_DESIGNS.hidden(t("{name} left you a note", { name })),
    text: NOTE_DESIGNS.text(t("Note from {name}: {text}", { name, text })),
    drawing: NOTE_DESIGNS.drawing(t("A drawing from {name}", { name })),
    photo: NOTE_DESIGNS.photo(t("A photo from {name}", { name })),
  };
}
