import { type Message, msg, translator } from "@/locales";

import { ANNOUNCEMENTS, captioned, UNNAMED_PARTNER } from "./words";
import { WIDGET_FORMAT, type WidgetFile } from "../widget/container";
import type { Template } from "../widget/scene";

/** Pushes carry these names, so a name keeps its meaning from release to release. */
const PHRASES = {
  ...ANNOUNCEMENTS,
  captioned: captioned("{caption}"),
  partner: UNNAMED_PARTNER,
  unopened: msg("Your partner left you a note."),
} satisfies Record<string, Message>;

export type PhraseName = keyof typeof PHRASES;

/** An alert's fixed words in this phone's language, for the notification extension to look up. */
export interface AlertPhrases extends WidgetFile {
  phrases: Record<string, Template>;
}

export function alertPhrases(locale: string): AlertPhrases {
  const t = translator(locale);
  const phrases = Object.entries(PHRASES).map(([name, words]) => [name, t(words)] as const);
  return { format: WIDGET_FORMAT, phrases: Object.fromEntries(phrases) };
}
