import { useField } from "formik";
import type { ReactNode } from "react";

import { TEXT_LIMITS } from "@/domain/records/limits";
import { useTranslate } from "@/hooks/useTranslate";

import { TextField } from "../ui";

export function NicknameField(): ReactNode {
  const t = useTranslate();
  const [{ value }, { touched, error }, { setValue }] = useField<string>("nickname");
  return (
    <TextField
      label={t("Your name")}
      placeholder={t("What your partner calls you|placeholder, at most 26 letters")}
      value={value}
      error={touched ? error : undefined}
      limit={TEXT_LIMITS.nickname}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(text) => void setValue(text)}
    />
  );
}
