import { boolean } from "yup";

import type { Day } from "../calendar";
import { oneLine } from "../oneLine";
import type { OwnDate } from "../records/model";
import { FIELD_RULES } from "../records/rules";

export interface DateForm extends Omit<OwnDate, "id" | "createdAt"> {
  showOnWidget: boolean;
}

export const dateFormSchema = FIELD_RULES.dates
  .omit(["createdAt"])
  .shape({ showOnWidget: boolean().required() })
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
  };
}

export function dateFormOf(own: OwnDate, displayedDateId: string | null): DateForm {
  const { id, title, date, kind, remindOnDay, remind7, remind3 } = own;
  return { title, date, kind, remindOnDay, remind7, remind3, showOnWidget: id === displayedDateId };
}
