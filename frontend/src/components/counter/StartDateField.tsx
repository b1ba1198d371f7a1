import type { ReactNode } from "react";

import { DayField } from "../ui";
import type { CounterFormik } from "./useCounterForm";

interface Props {
  form: CounterFormik;
  hint?: string;
}

export function StartDateField({ form, hint }: Props): ReactNode {
  return (
    <DayField
      label="Start date"
      hint={hint}
      value={form.values.startDate}
      latest={form.latestStart}
      error={form.submitCount > 0 ? form.errors.startDate : undefined}
      onChange={(day) => void form.setFieldValue("startDate", day)}
    />
  );
}
