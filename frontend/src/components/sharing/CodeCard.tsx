import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { readCode, whyNoCode, spacedCode } from "@/domain/sharing/code";
import { useForm } from "@/hooks/useForm";
import { useTranslate } from "@/hooks/useTranslate";
import { fonts } from "@/theme";

import { Button, type ButtonVariant, Card, TextField } from "../ui";
import { ScanButtons } from "./ScanButtons";
import { SharingErrorBanner } from "./SharingErrorBanner";
import type { Attempt } from "./useAttempt";

interface Props {
  title?: string;
  initialCode?: string | null;
  attempt: Attempt;
  emphasis?: ButtonVariant;
  onCode: (code: string) => void;
}

export function CodeCard({ title, initialCode, attempt, emphasis, onCode }: Props): ReactNode {
  const t = useTranslate();
  const form = useForm({
    initialValues: { text: initialCode ? spacedCode(initialCode) : "" },
    onSubmit({ text }, { setFieldError }) {
      const code = readCode(text);
      if (code) onCode(code);
      else setFieldError("text", t(whyNoCode(text)));
    },
  });

  function show(text: string): void {
    const wasPasted = text.length - form.values.text.length > 1;
    const code = wasPasted && readCode(text);
    void form.setFieldValue("text", code ? spacedCode(code) : text);
  }

  function takeScanned(code: string): void {
    show(spacedCode(code));
    onCode(code);
  }

  return (
    <Card title={title}>
      <TextField
        label={t("Invite code")}
        placeholder="··· ···"
        value={form.values.text}
        error={form.errors.text}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={show}
        onSubmitEditing={() => form.handleSubmit()}
        style={styles.code}
      />
      <SharingErrorBanner refusal={attempt.refusal} />
      <Button
        label={t("Find invite")}
        variant={emphasis}
        busy={attempt.busy}
        onPress={() => form.handleSubmit()}
      />
      <ScanButtons busy={attempt.busy} run={attempt.run} onCode={takeScanned} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 22, letterSpacing: 5, textAlign: "center" },
});
