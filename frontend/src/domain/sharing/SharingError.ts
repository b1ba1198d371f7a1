import { type Message, msg } from "@/locales";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import { Problem } from "../Problem";

const WORDS = {
  expired: [
    msg("Invite expired"),
    msg(
      "An invite lasts {hours, plural, one {# hour} other {# hours}}, unless it's cancelled. Ask your partner for a new one.",
    ),
  ],
  used: [
    msg("Invite already used"),
    msg("An invite works only once. Ask your partner for a new one."),
  ],
  unknown: [
    msg("No invite has that code"),
    msg("Check it with your partner, then try again.|the code"),
  ],
  damaged: [msg("That invite can't be read"), msg("Ask your partner for a new one.|invite")],
  withdrawn: [
    msg("That counter is no longer shared"),
    msg("Your partner closed it before you could join. Ask them for a new invite."),
  ],
  not_published: [
    msg("Their counter is still on its way"),
    msg("Ask your partner to update SinceWe, and open it for a moment while they're online."),
  ],
  own_invite: [
    msg("That's your own invite"),
    msg("Send it to your partner, to open on their phone."),
  ],
  already_sharing: [msg("You're already sharing"), msg("Leave sharing first, then try again.")],
  already_joining: [msg("You're already joining a counter"), msg("Finish or stop that first.")],
  other_platform: [
    msg("That invite is for another kind of phone"),
    msg("Sharing works between two iPhones, or between two Android phones."),
  ],
  camera_denied: [
    msg("SinceWe can't use the camera"),
    msg("Allow it in your phone's settings, or type the code."),
  ],
  no_qr_code: [
    msg("No QR code in that image"),
    msg("Pick a sharper picture of it, or type the code."),
  ],
  other_qr_code: [
    msg("That QR code isn't an invite"),
    msg("Scan the one that SinceWe shows on your partner's phone."),
  ],
  offline: [msg("You're offline"), msg("Connect to the internet, then try again.")],
  rate_limited: [msg("Too many tries"), msg("Wait a while, then try again.")],
  unavailable: [
    msg("Invites aren't answering|our server for invites"),
    msg("The trouble is on our side. Try again in a few minutes."),
  ],
  cloud_off: [
    msg("{cloud} is off"),
    msg("Your counter travels through your own {cloud}. Turn it on to share."),
  ],
  cloud_full: [msg("{cloud} is full"), msg("Free some space in {cloud}, then try again.")],
  partner_cloud_full: [
    msg("Your partner's {cloud} is full"),
    msg("What you share is kept there. Ask them to free some space."),
  ],
  account_on_hold: [
    msg("{cloud} needs your attention"),
    msg("Open your phone's settings and check your account, then try again."),
  ],
  cloud_unreachable: [
    msg("{cloud} isn't answering"),
    msg("Check your connection, then try again."),
  ],
  other_account: [
    msg("This is another {cloud} account"),
    msg("Sign back in to the account that you began sharing with."),
  ],
  other_counter: [
    msg("{cloud} already holds a counter"),
    msg("Restore it or choose which one to keep, then try again."),
  ],
  copy_gone: [
    msg("Your counter isn't in this {cloud}"),
    msg("Choose on Home whether to save it there, then try again."),
  ],
  replaced: [
    msg("This phone is disconnected"),
    msg("Use the phone that your counter moved to, or reconnect this one from Home."),
  ],
} satisfies Record<string, [title: Message, advice: Message]>;

export type SharingFailure = keyof typeof WORDS;

/** Why inviting, joining or leaving can't go on. */
export class SharingError extends Problem {
  readonly reason: SharingFailure;
  readonly title: Message;
  readonly advice: Message;

  constructor(reason: SharingFailure, cloud = "") {
    const values = { cloud, hours: INVITE_OPEN_HOURS };
    const title = { ...WORDS[reason][0], values };
    const advice = { ...WORDS[reason][1], values };
    super(
      msg("{title}. {advice}|a title with no full stop, then whole sentences", { title, advice }),
    );
    this.reason = reason;
    this.title = title;
    this.advice = advice;
  }
}
