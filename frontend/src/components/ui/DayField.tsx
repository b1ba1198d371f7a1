import type { ReactNode } from "react";

import { type Day, EARLIEST_DAY, LATEST_DAY } from "@/domain/calendar";
import { useServices } from "@/hooks/useServices";

import { Field, type FieldProps } from "./Field";

interface Props extends FieldProps {
  value: Day;
  earliest?: Day;
  latest?: Day;
  onChange: (day: Day) => void;
}

export function DayField({
  hint,
  error,
  earliest = EARLIEST_DAY,
  latest = LATEST_DAY,
  ...picker
}: Props): ReactNode {
  const { DayPicker } = useServices().pickers;
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <DayPicker earliest={earliest} latest={latest} {...picker} />
    </Field>
  );
}
