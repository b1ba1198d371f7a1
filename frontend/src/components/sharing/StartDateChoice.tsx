import { useField } from "formik";
import type { ReactNode } from "react";

import { type Day, formatDay } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";

import { Chip, Field, Options } from "../ui";

interface Props {
  theirs: Day;
  yours: Day;
}

export function StartDateChoice({ theirs, yours }: Props): ReactNode {
  const t = useTranslate();
  const [{ value }, , { setValue }] = useField<Belongings["startDate"]>("startDate");
  const locale = useAppSelector(selectLocale);
  const question = t("Which start date is right?");
  return (
    <Field label={question}>
      <Options label={question}>
        <Chip
          label={t("Theirs: {date}|the partner's start date", {
            date: formatDay(theirs, locale, "short"),
          })}
          selected={value === null}
          onPress={() => void setValue(null)}
        />
        <Chip
          label={t("Yours: {date}|your start date", { date: formatDay(yours, locale, "short") })}
          selected={value !== null}
          onPress={() => void setValue(yours)}
        />
      </Options>
    </Field>
  );
}
