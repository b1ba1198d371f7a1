import { type FormikConfig, type FormikErrors, type FormikValues, useFormik } from "formik";

import { isMessage } from "@sincewe/protocol/message";

import { useTranslate } from "./useTranslate";

/** Formik, with the messages of the form's rules in the reader's language. */
export function useForm<Values extends FormikValues>(
  config: FormikConfig<Values>,
): ReturnType<typeof useFormik<Values>> {
  const t = useTranslate();
  const form = useFormik(config);
  const inWords = (error: unknown): string | undefined =>
    isMessage(error) ? t(error) : (error as string | undefined);
  const errors = Object.entries(form.errors).map(([field, error]) => [field, inWords(error)]);
  return {
    ...form,
    errors: Object.fromEntries(errors) as FormikErrors<Values>,
    // `useField` reads a field's error from here.
    getFieldMeta(name) {
      const meta = form.getFieldMeta(name);
      return { ...meta, error: inWords(meta.error) };
    },
  };
}
