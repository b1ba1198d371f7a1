import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { labelText, OFFERED_LABELS, offeredLabel } from "@/domain/label";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";

import { Chip, Field, Options, TextField } from "../ui";
import type { CounterFormik } from "./useCounterForm";

interface Props {
  form: CounterFormik;
}

export function LabelField({ form }: Props): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const { label } = form.values;
  const [isOwn, setIsOwn] = useState(offeredLabel(label) === null);
  // Kept apart, so that trying an offered label doesn't lose what was typed.
  const [typed, setTyped] = useState(isOwn ? label : "");

  function choose(text: string, own: boolean): void {
    setIsOwn(own);
    if (own) setTyped(text);
    void form.setFieldValue("label", text);
  }

  return (
    <>
      <Field label={t("Label|noun: the words above the count")}>
        <Options label={t("Label|noun: the words above the count")}>
          {OFFERED_LABELS.map((offered) => (
            <Chip
              style={styles.half}
              key={offered}
              label={labelText(offered, locale)}
              selected={!isOwn && offered === label}
              onPress={() => choose(offered, false)}
            />
          ))}
          <Chip
            style={styles.half}
            label={t("Your own|a label")}
            selected={isOwn}
            onPress={() => choose(typed, true)}
          />
        </Options>
      </Field>
      {isOwn && (
        <TextField
          label={t("Your words")}
          placeholder={t("Since that night|an example of a label")}
          value={typed}
          limit={TEXT_LIMITS.label}
          autoFocus={!typed}
          returnKeyType="done"
          error={typed || form.touched.label ? form.errors.label : undefined}
          onChangeText={(text) => choose(text, true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "47%" } });
