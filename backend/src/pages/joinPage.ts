import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";
import type { Translate } from "@sincewe/protocol/translate";

import type { Config } from "../config";
import { html } from "./html";
import type { Page } from "./layout";
import { storeButtons } from "./storeButtons";

/** The same for every invite: the code is in the link's fragment, which only the browser sees. */
export function joinPage(t: Translate, config: Config): Page {
  const validity = t(
    "An invite works once, within {hours, plural, one {# hour} other {# hours}}.",
    {
      hours: INVITE_OPEN_HOURS,
    },
  );
  return {
    title: t("Count your days together"),
    summary: t("Your partner has saved you a place. There’s no account to make."),
    body: html`
      <section id="invite" class="centered" hidden>
        <div class="well">
          <p class="eyebrow">${t("Your code|an invite code")}</p>
          <p id="code" translate="no"></p>
          <p class="small">${validity}</p>
        </div>
        <a id="open" class="button primary">${t("Open SinceWe")}</a>
      </section>
      <p id="no-code" class="well centered" hidden>
        ${t("This link has lost its code. Ask your partner to send it again, or to read you the six characters.")}
      </p>
      <noscript>
        <p class="well centered">
          ${t("Your code is the six characters at the end of this link.")}
        </p>
      </noscript>
      <section class="centered">
        <h2>${t("New to SinceWe?")}</h2>
        <p>${t("Install the app, then tap your invite link again or type the code.")}</p>
        ${storeButtons(t, config)}
      </section>
      <script src="/assets/join.js"></script>
    `,
  };
}
