import { boolean, number, object, type ObjectSchema, string, type StringSchema } from "yup";

import { msg } from "@/locales";
import { MAX_PUSH_TOKEN_LENGTH } from "@sincewe/protocol/push";
import { fitsCharacters } from "@sincewe/protocol/text";

import { type Day, EARLIEST_DAY, isDay, isTimeZone, LATEST_DAY } from "../calendar";
import { TEXT_LIMITS } from "./limits";
import { COUNT_FORMATS, DATE_KINDS, type Fields, PLANS, type TableName } from "./model";
import { isName } from "./shape";
import { isStamp } from "./stamp";

export function textRule(limit: number): StringSchema<string> {
  return string()
    .defined()
    .test("fits", msg("Keep it to {limit, number} characters.", { limit }), (text = "") =>
      fitsCharacters(text, limit),
    );
}

export const dayRule = string()
  .required(msg("Pick a date."))
  .test("real", msg("Pick a date that exists."), (day) => !day || isDay(day))
  .test("early", msg("Pick a date in 1900 or later."), (day) => !isDay(day) || day >= EARLIEST_DAY)
  .test("late", msg("Pick a date before 2200."), (day) => !isDay(day) || day <= LATEST_DAY);

export function startDateRule(today: Day): StringSchema<string> {
  return dayRule.test({
    name: "late",
    exclusive: true,
    message: msg("That date is in the future. Pick today or an earlier day."),
    test: (day) => !isDay(day) || day <= today,
  });
}

export const idRule = string().required().test({ name: "id", skipAbsent: true, test: isName });
export const instantRule = number().required().min(0).max(8.64e15);

const flag = boolean().required();
const choice = string().required().max(64);
const fraction = number().required().min(0).max(1);
const pixels = number().required().integer().min(1).max(16_384);

const photoRule = object({
  addedBy: idRule,
  order: number().required().moreThan(-Infinity).lessThan(Infinity),
  width: pixels,
  height: pixels,
  focus: object({ x: fraction, y: fraction }).required(),
  key: string()
    .required()
    .matches(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/),
  digest: idRule.optional(),
  createdAt: instantRule,
});

/** What each field may hold, whether it comes from a form, the cloud or a backup. */
export const FIELD_RULES: { [Name in TableName]: ObjectSchema<Fields<Name>> } = {
  counter: object({
    startDate: dayRule,
    startDateSetBy: idRule.nullable(),
    label: textRule(TEXT_LIMITS.label).required(msg("Write a label.")),
    countFormat: choice.oneOf(COUNT_FORMATS),
    firstDayIsOne: flag,
    everyHundredDays: flag,
    activePhotoId: idRule.nullable(),
    activeDateId: idRule.nullable(),
    createdAt: instantRule,
  }),
  widget: object({
    style: choice,
    font: choice,
    caption: textRule(TEXT_LIMITS.caption),
    filter: choice,
    rotation: flag,
    collage: choice,
    displayedDateId: idRule.nullable(),
    countdownDateId: idRule.nullable(),
  }),
  photos: photoRule,
  memoryPhotos: photoRule.omit(["order"]),
  memories: object({
    addedBy: idRule,
    occasionKey: string().required().max(80),
    title: textRule(TEXT_LIMITS.title).required(),
    day: dayRule,
    text: textRule(TEXT_LIMITS.memory),
    photoId: idRule.nullable(),
    createdAt: instantRule,
  }),
  dates: object({
    title: textRule(TEXT_LIMITS.title).required(msg("Give this date a title.")),
    date: dayRule,
    kind: choice.oneOf(DATE_KINDS),
    remindOnDay: flag,
    remind7: flag,
    remind3: flag,
    addedBy: idRule.optional(),
    createdAt: instantRule,
  }),
  members: object({
    nickname: textRule(TEXT_LIMITS.nickname),
    notificationsEnabled: flag.nullable(),
    lastSeen: instantRule.nullable(),
    pushToken: string().defined().max(MAX_PUSH_TOKEN_LENGTH).nullable(),
    timeZone: choice.test({ name: "zone", skipAbsent: true, test: isTimeZone }).nullable(),
    confirmedPairing: idRule.nullable(),
    purchase: object({
      plan: choice.oneOf(PLANS),
      expiresAt: instantRule.nullable(),
      willRenew: flag,
      isTrial: boolean(),
      isStillSubscribed: boolean(),
    })
      .defined()
      .nullable(),
  }),
  preferences: object({
    accent: choice,
    appIcon: choice,
    reminderMinute: number()
      .required()
      .integer()
      .min(0)
      .lessThan(24 * 60),
    quiet: flag,
    hideNoteText: flag,
    appLock: flag,
    ratingAskedOn: dayRule.nullable(),
    lastReadNote: object({ stamp: choice.test("stamp", isStamp), day: dayRule })
      .exact()
      .defined()
      .nullable(),
    celebratedPartnerId: idRule.nullable(),
  }),
  milestones: object({ enabled: flag }),
  cards: object({
    milestoneKey: choice,
    style: choice,
    accent: choice.optional(),
    photoId: idRule.nullable().optional(),
    line: textRule(TEXT_LIMITS.cardLine).optional(),
    noteId: idRule.nullable().optional(),
    createdAt: instantRule,
  }),
  years: object({ photosAdded: number().required().integer().min(0) }),
};
