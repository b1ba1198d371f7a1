import { boolean } from "yup";

import type { Day } from "../calendar";
import { oneLine } from "../oneLine";
import { calendarDate, lacksYear, withoutYear } from "./birthday";
import type { OwnDate } from "../records/model";
import { FIELD_RULES } from "../records/rules";

export interface DateValues extends Omit<OwnDate, "id" | "createdAt"> {
  showOnWidget: boolean;
}

export interface DateForm extends DateValues {
  /** Whether a birthday keeps its year. Other kinds always do. */
  showAge: boolean;
}

export const dateFormSchema = FIELD_RULES.dates
  .omit(["createdAt"])
  .shape({ showOnWidget: boolean().required(), showAge: boolean().required() })
  .transform((form: Partial<DateForm>) => ({ ...form, title: oneLine(form.title ?? "") }));

export function blankDateForm(today: Day): DateForm {
  return {
    title: "",
    date: today,
    kind: "anniversary",
    remindOnDay: true,
    remind7: false,
    remind3: false,
    showOnWidget: false,
    showAge: false,
  };
}

export function dateFormOf(own: OwnDate, displayedDateId: string | null, today: Day): DateForm {
  const { id, title, kind, remindOnDay, remind7, remind3 } = own;
  return {
    title,
    date: calendarDate(own, today),
    kind,
    remindOnDay,
    remind7,
    remind3,
    showOnWidget: id === displayedDateId,
    showAge: kind === "birthday" ? !lacksYear(own) : isInEarlierYear(own.date, today),
  };
}

/** A picker always has a year. Turning it back is taken as giving a year of birth. */
export function withDate(form: DateForm, date: Day, today: Day): DateForm {
  const sameYear = parseInt(date, 10) === parseInt(form.date, 10);
  return { ...form, date, showAge: sameYear ? form.showAge : isInEarlierYear(date, today) };
}

/** What a form saves. */
export function dateValuesOf({ showAge, ...values }: DateForm): DateValues {
  const keepsYear = values.kind !== "birthday" || showAge;
  return { ...values, date: keepsYear ? values.date : withoutYear(values.date) };
}

function isInEarlierYear(day: Day, today: Day): boolean {
  return parseInt(day, 10) < parseInt(today, 10);
}
