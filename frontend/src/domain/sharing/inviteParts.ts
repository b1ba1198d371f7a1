import { object, type ObjectSchema, string } from "yup";

import { msg } from "@/locales";

import type { Day } from "../calendar";
import { type Format, objectFormat } from "../envelope";
import { TEXT_LIMITS } from "../records/limits";
import type { MemberId } from "../records/model";
import { dayRule, idRule, textRule } from "../records/rules";
import { isStamp, type Stamp } from "../records/stamp";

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
  /** Later than every note that the inviter holds. Format 1 lacks it. */
  since?: Stamp;
}

export interface Reply {
  nickname: string;
  publicKey: string;
  /** Null where both members write at the inviter's address. */
  address: string | null;
  memberId: MemberId;
  /** Used when both have the same id, as they do after one imports the other's backup. */
  spareMemberId: MemberId;
  /** Later than every note that the joiner holds. Format 1 lacks it. */
  since?: Stamp;
}

export interface Parts {
  preview: Preview;
  rest: Rest;
  reply: Reply;
}

export const nicknameRule = textRule(TEXT_LIMITS.nickname)
  .trim()
  .required(msg("Write a name for your partner to see."));

const keyRule = string().required().length(44);
const stampRule = string().test({ name: "stamp", skipAbsent: true, test: isStamp });
const addressRule = string().required().max(512);

const PART_RULES: { [Name in keyof Parts]: ObjectSchema<Parts[Name]> } = {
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
    since: stampRule,
  }),
  reply: object({
    nickname: nicknameRule,
    publicKey: keyRule,
    address: addressRule.nullable(),
    memberId: idRule,
    spareMemberId: idRule,
    since: stampRule,
  }),
};

export function partFormat<Name extends keyof Parts>(name: Name): Format<Parts[Name]> {
  return objectFormat(2, (part) => PART_RULES[name].isValidSync(part, { strict: true }));
}

export function joinerIdIn(reply: Reply, inviterId: MemberId): MemberId {
  return reply.memberId === inviterId ? reply.spareMemberId : reply.memberId;
}
