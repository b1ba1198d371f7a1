import { PAGES } from "@sincewe/protocol/http";

import { html } from "../html";
import type { Page } from "../layout";

const DISTRIBUTOR_SOURCE = "https://codeberg.org/UnifiedPush/android-embedded_fcm_distributor";

/** The notice, the licence and the offer that section 6 of the LGPL asks for. */
export function licencesPage(): Page {
  return {
    isEnglishOnly: true,
    title: "Open-source licences",
    summary: "Notices for the libraries that bring notes to Android phones and read invite codes.",
    body: html`
      <h2>UnifiedPush’s embedded distributor</h2>
      <p>
        SinceWe for Android uses this library, unchanged. The library and its use are covered by the
        <a href="/assets/licences/LGPL-2.1.txt">GNU Lesser General Public License, version 2.1</a>.
        Its authors publish <a href="${DISTRIBUTOR_SOURCE}">its source code</a>.
      </p>
      <p>
        You may modify the Android app for your own use, and reverse engineer it to debug your
        changes. For three years after we last offer a version of the app, we’ll send you the
        library’s source code, and that version in a form that you can link with a changed library.
        <a href="${PAGES.support}">Write to us</a> for them.
      </p>

      <h2>UnifiedPush’s connector, Tink and ZXing</h2>
      <p>
        SinceWe for Android uses these libraries under the
        <a href="/assets/licences/Apache-2.0.txt">Apache License, version 2.0</a>.
      </p>
    `,
  };
}
