import { type FormikConfig, type FormikErrors, type FormikValues, useFormik } from "formik";

import { isMessage } from "@sincewe/protocol/message";

import { useTranslate } from "./useTranslate";

/** Formik, with the messages of the form's rules in the reader's language. */
export function useForm<Values extends FormikValues>(
  config: FormikConfig<Values>,
): ReturnType<typeof useFormik<Values>> {
  const t = useTranslate();
  const form = useFormik(config);
  const errors = Object.entries<unknown>(form.errors).map(([field, error]) => [
    field,
    isMessage(error) ? t(error) : error,
  ]);
  return { ...form, errors: Object.fromEntries(errors) as FormikErrors<Values> };
}
