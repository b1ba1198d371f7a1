import { useFormik } from "formik";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CODE_LENGTH, readCode, spacedCode } from "@/domain/sharing/code";
import { fonts } from "@/theme";

import { Button, type ButtonVariant, Card, TextField } from "../ui";
import { ObstacleBanner } from "./ObstacleBanner";
import { ScanButtons } from "./ScanButtons";
import type { Attempt } from "./useAttempt";

interface Props {
  title?: string;
  initialCode?: string | null;
  attempt: Attempt;
  emphasis?: ButtonVariant;
  onCode: (code: string) => void;
}

const NOT_A_CODE = `A code has ${CODE_LENGTH} letters and digits, and never a U. You can paste the whole invite too.`;

export function CodeCard({ title, initialCode, attempt, emphasis, onCode }: Props): ReactNode {
  const form = useFormik({
    initialValues: { text: initialCode ? spacedCode(initialCode) : "" },
    onSubmit({ text }, { setFieldError }) {
      const code = readCode(text);
      if (code) onCode(code);
      else setFieldError("text", NOT_A_CODE);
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
        label="Invite code"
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
      <ObstacleBanner obstacle={attempt.obstacle} />
      <Button
        label="Find invite"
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
