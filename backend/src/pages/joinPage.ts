import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import type { Config } from "../config";
import { html } from "./html";
import { layout } from "./layout";
import { storeButtons } from "./storeButtons";

/** The same for every invite: the code is in the link's fragment, which only the browser sees. */
export function joinPage(config: Config): string {
  return layout({
    title: "Count your days together",
    summary: "Your partner has saved you a place. There’s no account to make.",
    body: html`
      <section id="invite" class="centered" hidden>
        <div class="well">
          <p class="eyebrow">Your code</p>
          <p id="code" translate="no"></p>
          <p class="small">An invite works once, within ${INVITE_OPEN_HOURS}&nbsp;hours.</p>
        </div>
        <a id="open" class="button primary">Open SinceWe</a>
      </section>
      <p id="no-code" class="well centered" hidden>
        This link has lost its code. Ask your partner to send it again, or to read you the six
        characters.
      </p>
      <noscript>
        <p class="well centered">Your code is the six characters at the end of this link.</p>
      </noscript>
      <section class="centered">
        <h2>New to SinceWe?</h2>
        <p>Install the app, then tap your invite link again or type the code.</p>
        ${storeButtons(config)}
      </section>
      <script src="/assets/join.js"></script>
    `,
  });
}
