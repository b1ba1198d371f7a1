import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";
import { msg } from "@sincewe/protocol/message";
import type { Translate } from "@sincewe/protocol/translate";

import type { Config } from "../config";
import { html } from "./html";
import type { Page } from "./layout";

const TOPICS = [
  {
    problem: msg("The code doesn’t work"),
    advice: msg(
      "An invite works once, within {hours, plural, one {# hour} other {# hours}}, so ask your partner for a new one. You both need the same kind of phone, with iCloud or Google Drive turned on.",
      { hours: INVITE_OPEN_HOURS },
    ),
  },
  {
    problem: msg("A note is late"),
    advice: msg(
      "With both apps open, a note arrives at once. A closed app is told by notification, so ask your partner to turn those on. An Android phone without Google Play services can take 15 minutes or more. Opening the app always brings the note.",
    ),
  },
  {
    problem: msg("The widget is behind|it shows an old count or note"),
    advice: msg(
      "Open SinceWe once. If the widget still hasn’t caught up, remove it and add it again: your counter isn’t touched.",
    ),
  },
  {
    problem: msg("You have a new phone"),
    advice: msg(
      "Sign in to the same iCloud or Google account and open SinceWe, which offers your counter back. Between iPhone and Android, export a backup in Settings and import it on the new phone.",
    ),
  },
  {
    problem: msg("Plus is missing"),
    advice: msg(
      "If you bought it, restore purchases in Settings. If your partner did, ask them to open the app. To cancel a plan, go to Subscriptions in your Apple Account.",
    ),
  },
  {
    problem: msg("You want to stop sharing"),
    advice: msg(
      "Open Share and choose Leave sharing. You each keep your own copy, and can quiet its reminders or erase it.|Share and Leave sharing: as the app names that screen and that button",
    ),
  },
];

export function supportPage(t: Translate, { SUPPORT_EMAIL }: Config): Page {
  return {
    title: t("Support|the help page"),
    summary: t("Write to us from Settings in the app. Add your address if you’d like a reply."),
    body: html`
      ${SUPPORT_EMAIL && html`<a class="button primary" href="mailto:${SUPPORT_EMAIL}">${t("Email us instead")}</a>`}
      ${TOPICS.map(
        ({ problem, advice }) => html`
          <h2>${t(problem)}</h2>
          <p>${t(advice)}</p>
        `,
      )}
    `,
  };
}
