import type { MemberId } from "../records/model";

/** What sync and notes need to reach the partner. It exists from the moment an invite is made. */
export interface Channel {
  sharedId: string;
  ownAddress: string;
  /** Seals what is published before the two have met; base64. */
  inviteKey: string;
  /** Null until the invite is accepted. */
  partner: { id: MemberId; address: string; pairKey: string } | null;
}
