import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { DayField } from "../ui";
import type { CounterFormik } from "./useCounterForm";

interface Props {
  form: CounterFormik;
  hint?: string;
}

export function StartDateField({ form, hint }: Props): ReactNode {
  const t = useTranslate();
  return (
    <DayField
      label={t("Start date")}
      hint={hint}
      value={form.values.startDate}
      latest={form.latestStart}
      error={form.submitCount > 0 ? form.errors.startDate : undefined}
      onChange={(day) => void form.setFieldValue("startDate", day)}
    />
  );
}
