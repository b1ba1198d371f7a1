import { useField } from "formik";
import type { ReactNode } from "react";

import { type Day, formatDay } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";

import { Chip, Field, Options } from "../ui";

interface Props {
  theirs: Day;
  yours: Day;
}

const QUESTION = "Which start date is right?";

export function StartDateChoice({ theirs, yours }: Props): ReactNode {
  const [{ value }, , { setValue }] = useField<Belongings["startDate"]>("startDate");
  const locale = useAppSelector(selectLocale);
  return (
    <Field label={QUESTION}>
      <Options label={QUESTION}>
        <Chip
          label={`Theirs: ${formatDay(theirs, locale, "short")}`}
          selected={value === null}
          onPress={() => void setValue(null)}
        />
        <Chip
          label={`Yours: ${formatDay(yours, locale, "short")}`}
          selected={value !== null}
          onPress={() => void setValue(yours)}
        />
      </Options>
    </Field>
  );
}
