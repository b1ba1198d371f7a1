import { PAGES } from "@sincewe/protocol/http";
import {
  INVITE_KEPT_DAYS,
  INVITE_OPEN_HOURS,
  INVITE_REPLY_KEPT_DAYS,
} from "@sincewe/protocol/invites";
import { SUPPORT_KEPT_DAYS } from "@sincewe/protocol/support";

import { html } from "../html";
import type { Page } from "../layout";

export function privacyPage(): Page {
  return {
    isEnglishOnly: true,
    title: "Privacy",
    summary: "No account, no ads and no tracking. Your days belong to the two of you.",
    body: html`
      <h2>Where your things live</h2>
      <p>
        Your counter, dates, photos and notes are on your phone and in your own iCloud or Google
        Drive, which we can’t open. A photo loses its location and camera details as you add it.
      </p>
      <p>
        What you share is encrypted on your phone first. Our server, the push services and anyone
        with the link to your shared folder can’t read your notes.
      </p>
      <p>
        Your own cloud keeps a readable copy and your keys, so that a new phone can carry on, and so
        does your partner’s. Apple or Google, and whoever can open either account, could read your
        things.
      </p>
      <p>
        On Android, your partner’s phone reads what you share from a folder in your Google Drive.
        That lets them see your Google account’s name and email address.
      </p>

      <h2>What passes through us</h2>
      <p>
        <strong>Notes</strong> cross our server encrypted, and are never stored. It sees their size
        and time, random ids for your phone and your pair, and whether your notifications are on.
      </p>
      <p>
        <strong>Notifications</strong> go through our server to Apple, or on Android to Google or
        the push service that your partner’s phone uses. They carry that phone’s push address and
        the encrypted note. We keep neither.
      </p>
      <p>
        <strong>Your network address</strong> is held in memory while you’re connected and for up to
        two hours after, to slow down anyone guessing codes. It is in no log or database.
      </p>

      <h2>The two things we keep</h2>
      <p>
        <strong>An invite,</strong> encrypted with its code, which we’re never sent. It holds your
        nicknames, your start date and what your phones need to find each other. Its contents go
        once both phones have them, when you cancel, or after ${INVITE_OPEN_HOURS} hours unused.
        After ${INVITE_KEPT_DAYS} days no trace of it is left, unless it was accepted and the
        inviter’s phone has yet to hear: then it waits for up to ${INVITE_REPLY_KEPT_DAYS} days.
      </p>
      <p>
        <strong>A message to support,</strong> with the app’s version, your kind of phone and a
        reply address if you give one. If you report a note, we get its words only if you add them.
        We use it only to help you, and erase it after ${SUPPORT_KEPT_DAYS} days, or sooner if you
        ask.
      </p>

      <h2>What encryption can’t cover</h2>
      <p>
        A code is short. Someone who had our database while your invite was open could work the code
        out and see your counter and its photos as they were before you paired, but no note. If the
        safety number in Share is the same on both phones, nobody has come between you.
      </p>

      <h2>What your partner sees</h2>
      <p>
        Your shared counter, dates, photos and notes; your nickname; whether you have Plus and
        notifications on, and when that was last known; and your time zone if you choose. If either
        of you leaves, each keeps a copy.
      </p>

      <h2>Purchases</h2>
      <p>Apple takes the payment. We never see your name or your card.</p>

      <h2>Taking or erasing it all</h2>
      <p>
        In Settings you can export everything as one file, or delete all data from your phone and
        your cloud. For anything else, <a href="${PAGES.support}">write to us</a>.
      </p>
    `,
  };
}
