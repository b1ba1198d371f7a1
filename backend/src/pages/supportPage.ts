import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import type { Config } from "../config";
import { html } from "./html";
import { layout } from "./layout";

export function supportPage({ SUPPORT_EMAIL }: Config): string {
  return layout({
    title: "Support",
    summary: "Write to us from Settings in the app. Add your address if you’d like a reply.",
    body: html`
      ${SUPPORT_EMAIL && html`<a class="button primary" href="mailto:${SUPPORT_EMAIL}">Email us instead</a>`}

      <h2>The code doesn’t work</h2>
      <p>
        An invite works once, within ${INVITE_OPEN_HOURS} hours, so ask your partner for a new one.
        You both need the same kind of phone, with iCloud or Google Drive turned on.
      </p>

      <h2>A note is late</h2>
      <p>
        With both apps open, a note arrives at once. A closed iPhone is told by notification, so ask
        your partner to turn those on. A closed Android phone looks about every half hour. Opening
        the app always brings it.
      </p>

      <h2>The widget is behind</h2>
      <p>
        Open SinceWe once. If the widget still hasn’t caught up, remove it and add it again: your
        counter isn’t touched.
      </p>

      <h2>You have a new phone</h2>
      <p>
        Sign in to the same iCloud or Google account and open SinceWe, which offers your counter
        back. Between iPhone and Android, export a backup in Settings and import it on the new
        phone.
      </p>

      <h2>Plus is missing</h2>
      <p>
        If you bought it, restore purchases in Settings. If your partner did, ask them to open the
        app. To cancel a plan, go to Subscriptions in your Apple Account.
      </p>

      <h2>You want to stop sharing</h2>
      <p>
        Open Share and choose Leave sharing. You each keep your own copy, and can quiet its
        reminders or erase it.
      </p>
    `,
  });
}
