import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { OFFERED_LABELS } from "@/domain/label";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useTranslate } from "@/hooks/useTranslate";

import { Chip, Field, Options, TextField } from "../ui";
import type { CounterFormik } from "./useCounterForm";

interface Props {
  form: CounterFormik;
}

export function LabelField({ form }: Props): ReactNode {
  const t = useTranslate();
  const { label } = form.values;
  const [isOwn, setIsOwn] = useState(!OFFERED_LABELS.some((suggested) => suggested === label));
  // Kept apart, so that trying a suggestion doesn't lose what was typed.
  const [typed, setTyped] = useState(isOwn ? label : "");

  function choose(text: string, own: boolean): void {
    setIsOwn(own);
    if (own) setTyped(text);
    void form.setFieldValue("label", text);
  }

  return (
    <>
      <Field label={t("Label")}>
        <Options label={t("Label")}>
          {OFFERED_LABELS.map((suggested) => (
            <Chip
              style={styles.half}
              key={suggested}
              label={suggested}
              selected={!isOwn && suggested === label}
              onPress={() => choose(suggested, false)}
            />
          ))}
          <Chip
            style={styles.half}
            label={t("Your own")}
            selected={isOwn}
            onPress={() => choose(typed, true)}
          />
        </Options>
      </Field>
      {isOwn && (
        <TextField
          label={t("Your words")}
          placeholder={t("Since that night")}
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
