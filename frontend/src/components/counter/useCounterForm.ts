import { type FormikProps } from "formik";

import type { Day } from "@/domain/calendar";
import { type CounterForm, counterFormRule } from "@/domain/counterForm";
import { useForm } from "@/hooks/useForm";
import { useAppSelector } from "@/hooks/useStore";
import { selectToday } from "@/store/phone/slice";

export type CounterFormik = FormikProps<CounterForm> & { latestStart: Day };

export function useCounterForm(
  initialValues: CounterForm,
  onSubmit: (values: CounterForm) => void,
): CounterFormik {
  const today = useAppSelector(selectToday);
  // A partner further east may have set a date that is still tomorrow here.
  const latestStart = initialValues.startDate > today ? initialValues.startDate : today;
  const rule = counterFormRule(latestStart);
  const form = useForm({
    initialValues,
    validationSchema: rule,
    onSubmit: (values) => onSubmit(rule.cast(values)),
  });
  return { ...form, latestStart };
}
