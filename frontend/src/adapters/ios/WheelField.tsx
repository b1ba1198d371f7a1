import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Keyboard, Pressable, StyleSheet, Text, View } from "react-native";

import { colors, inputBox, typography, useAccent } from "@/theme";

interface Props {
  mode: "date" | "time";
  label: string;
  /** The value in words, or null while it is only where the wheels start. */
  chosen: string | null;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
}

/** A field that unfolds the system's wheels. They turn in UTC, where no day or hour is skipped. */
export function WheelField({ label, chosen, onChange, ...wheels }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const accent = useAccent();

  function toggle(): void {
    Keyboard.dismiss();
    // The wheels report only a turn, so the value that they start on could never be chosen.
    if (chosen === null) onChange(wheels.value);
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={chosen ?? undefined}
        aria-expanded={isOpen}
        onPress={toggle}
        style={({ pressed }) => [styles.field, (isOpen || pressed) && { borderColor: accent.text }]}
      >
        <Text style={[typography.body, { color: chosen === null ? colors.muted : colors.text }]}>
          {chosen ?? `Choose a ${wheels.mode}`}
        </Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...wheels}
          display="spinner"
          themeVariant="dark"
          timeZoneName="UTC"
          onValueChange={(_, date) => onChange(date)}
          style={styles.wheels}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...inputBox, justifyContent: "center" },
  wheels: { alignSelf: "center" },
});
