import { PAGES } from "@sincewe/protocol/http";

import { html } from "../html";
import type { Page } from "../layout";

const APPLE_LICENCE = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";

export function termsPage(): Page {
  return {
    isEnglishOnly: true,
    title: "Terms",
    summary: "What you agree to by using SinceWe, in plain words.",
    body: html`
      <h2>The app</h2>
      <p>
        SinceWe is for your personal use. On iPhone,
        <a href="${APPLE_LICENCE}">Apple’s standard licence</a> applies too. On Android, you may
        modify the app for your own use, and reverse engineer it to debug your changes: see its
        <a href="${PAGES.licences}">open-source licences</a>.
      </p>

      <h2>What’s yours</h2>
      <p>
        Your photos, notes and dates stay yours, and we claim no right to them. Share only what is
        yours to share, with someone who wants it. Don’t use SinceWe to break the law, to harass
        anyone, or to get at another couple’s counter.
      </p>

      <h2>Plus</h2>
      <p>
        Plus is monthly, yearly, or one payment for life, at the price shown before you buy. It is
        sold on iPhone and charged to your Apple Account, so refunds come from Apple.
      </p>
      <p>
        <strong>A subscription renews</strong> unless you cancel it in your Apple Account at least
        24 hours before the period ends. Deleting the app or its data doesn’t cancel it. New yearly
        subscribers get 7 days free, and are then charged unless they have cancelled.
      </p>
      <p>
        <strong>One plan covers you both</strong> while you share a counter. It isn’t shared with a
        family group. When it ends, it ends for both of you, and all that you made stays saved.
      </p>

      <h2>What we can’t promise</h2>
      <p>
        SinceWe comes as it is. Your phone decides when widgets refresh and notifications arrive, so
        don’t count on a note in an emergency. We hold no copy of your counter and can’t bring one
        back: keep cloud sync on, or export a backup.
      </p>
      <p>
        As far as the law allows, we aren’t liable for lost data or for a note or reminder that
        comes late. Nothing here takes away your rights as a consumer.
      </p>

      <h2>Changes</h2>
      <p>
        This page always has the terms in force. If something is unclear,
        <a href="${PAGES.support}">ask us</a>.
      </p>
    `,
  };
}
