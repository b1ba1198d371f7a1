import { object, type ObjectSchema, string } from "yup";

import type { Day } from "../calendar";
import { TEXT_LIMITS } from "../records/limits";
import type { MemberId } from "../records/model";
import { dayRule, idRule, textRule } from "../records/rules";

/** What anyone with the code sees. */
export interface Preview {
  nickname: string;
  startDate: Day;
  platform: string;
  publicKey: string;
}

/** What only the one who accepts is given. */
export interface Rest {
  address: string;
  sharedId: string;
  inviteKey: string;
  counterId: string;
  memberId: MemberId;
}

export interface Reply {
  nickname: string;
  publicKey: string;
  /** Null where both members write at the inviter's address. */
  address: string | null;
  memberId: MemberId;
  /** Used when both have the same id, as they do after one imports the other's backup. */
  spareMemberId: MemberId;
}

export interface Parts {
  preview: Preview;
  rest: Rest;
  reply: Reply;
}

export const nicknameRule = textRule(TEXT_LIMITS.nickname)
  .trim()
  .required("Write a name for your partner to see.");

const keyRule = string().required().length(44);
const addressRule = string().required().max(512);

export const PART_RULES: { [Name in keyof Parts]: ObjectSchema<Parts[Name]> } = {
  preview: object({
    nickname: nicknameRule,
    startDate: dayRule,
    platform: string().required(),
    publicKey: keyRule,
  }),
  rest: object({
    address: addressRule,
    sharedId: string().required().length(32),
    inviteKey: keyRule,
    counterId: idRule,
    memberId: idRule,
  }),
  reply: object({
    nickname: nicknameRule,
    publicKey: keyRule,
    address: addressRule.nullable(),
    memberId: idRule,
    spareMemberId: idRule,
  }),
};

export function joinerIdIn(reply: Reply, inviterId: MemberId): MemberId {
  return reply.memberId === inviterId ? reply.spareMemberId : reply.memberId;
}
