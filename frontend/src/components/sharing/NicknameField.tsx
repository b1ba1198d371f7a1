import { useField } from "formik";
import type { ReactNode } from "react";

import { TEXT_LIMITS } from "@/domain/records/limits";

import { TextField } from "../ui";

export function NicknameField(): ReactNode {
  const [{ value }, { touched, error }, { setValue }] = useField<string>("nickname");
  return (
    <TextField
      label="Your name"
      placeholder="What your partner calls you"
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
