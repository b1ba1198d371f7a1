import { msg } from "@/locales";
import { INVITE_OPEN_HOURS } from "@sincewe/protocol/invites";

import { Problem } from "../Problem";

const wordsWith = (cloud: string) =>
  ({
    expired: [
      "Invite expired",
      `An invite lasts ${INVITE_OPEN_HOURS} hours, unless it's cancelled. Ask your partner for a new one.`,
    ],
    used: ["Invite already used", "An invite works only once. Ask your partner for a new one."],
    unknown: ["No invite has that code", "Check it with your partner, then try again."],
    damaged: ["That invite can't be read", "Ask your partner for a new one."],
    withdrawn: [
      "That counter is no longer shared",
      "Your partner closed it before you could join. Ask them for a new invite.",
    ],
    not_published: [
      "Their counter is still on its way",
      "Ask your partner to update SinceWe, and open it for a moment while they're online.",
    ],
    own_invite: ["That's your own invite", "Send it to your partner, to open on their phone."],
    already_sharing: ["You're already sharing", "Leave sharing first, then try again."],
    already_joining: ["You're already joining a counter", "Finish or stop that first."],
    other_platform: [
      "That invite is for another kind of phone",
      "Sharing works between two iPhones, or between two Android phones.",
    ],
    camera_denied: [
      "SinceWe can't use the camera",
      "Allow it in your phone's settings, or type the code.",
    ],
    no_qr_code: ["No QR code in that image", "Pick a sharper picture of it, or type the code."],
    other_qr_code: [
      "That QR code isn't an invite",
      "Scan the one that SinceWe shows on your partner's phone.",
    ],
    offline: ["You're offline", "Connect to the internet, then try again."],
    rate_limited: ["Too many tries", "Wait a while, then try again."],
    unavailable: [
      "Invites aren't answering",
      "The trouble is on our side. Try again in a few minutes.",
    ],
    cloud_off: [
      `${cloud} is off`,
      `Your counter travels through your own ${cloud}. Turn it on to share.`,
    ],
    cloud_full: [`${cloud} is full`, `Free some space in ${cloud}, then try again.`],
    partner_cloud_full: [
      `Your partner's ${cloud} is full`,
      "What you share is kept there. Ask them to free some space.",
    ],
    account_on_hold: [
      `${cloud} needs your attention`,
      "Open your phone's settings and check your account, then try again.",
    ],
    cloud_unreachable: [`${cloud} isn't answering`, "Check your connection, then try again."],
    other_account: [
      `This is another ${cloud} account`,
      "Sign back in to the account that you began sharing with.",
    ],
    other_counter: [
      `${cloud} already holds a counter`,
      "Restore it or choose which one to keep, then try again.",
    ],
    copy_gone: [
      `Your counter isn't in this ${cloud}`,
      "Choose on Home whether to save it there, then try again.",
    ],
    replaced: [
      "This phone is disconnected",
      "Use the phone that your counter moved to, or reconnect this one from Home.",
    ],
  }) as const;

export type SharingFailure = keyof ReturnType<typeof wordsWith>;

/** Why inviting, joining or leaving can't go on. */
export class SharingError extends Problem {
  readonly reason: SharingFailure;
  readonly title: string;
  readonly advice: string;

  constructor(reason: SharingFailure, cloudName = "") {
    const [title, advice] = wordsWith(cloudName)[reason];
    super(msg("{title}. {advice}", { title, advice }));
    this.reason = reason;
    this.title = title;
    this.advice = advice;
  }
}
