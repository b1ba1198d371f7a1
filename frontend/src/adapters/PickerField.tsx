import type { ReactElement } from "react";
import { Keyboard, Pressable, StyleSheet, Text } from "react-native";

import { translator } from "@/locales";
import { colors, inputBox, typography, useAccent } from "@/theme";

import { device } from "./device";

interface Props {
  mode: "date" | "time";
  label: string;
  /** The value in words, or null while there is none. */
  chosen: string | null;
  /** For a picker that unfolds in place. */
  isOpen?: boolean;
  onPress: () => void;
}

/** The box that shows a date or a time, and brings up the system's picker. */
export function PickerField({ mode, label, chosen, isOpen, onPress }: Props): ReactElement {
  const t = translator(device.locale());
  const accent = useAccent();

  function press(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={chosen ?? undefined}
      aria-expanded={isOpen}
      onPress={press}
      style={({ pressed }) => [styles.field, (isOpen || pressed) && { borderColor: accent.text }]}
    >
      <Text style={[typography.body, { color: chosen === null ? colors.muted : colors.text }]}>
        {chosen ?? (mode === "date" ? t("Choose a date") : t("Choose a time"))}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { ...inputBox, justifyContent: "center" },
});
