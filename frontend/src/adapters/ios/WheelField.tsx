import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PickerField } from "../PickerField";

interface Props {
  mode: "date" | "time";
  label: string;
  /** The value in words, or null while it is only where the wheels start. */
  chosen: string | null;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Left out, the wheels follow the phone's own choice of 12 or 24 hours. */
  locale?: string;
  onChange: (date: Date) => void;
}

/** A field that unfolds the system's wheels. They turn in UTC, where no day or hour is skipped. */
export function WheelField({ label, chosen, onChange, ...wheels }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function toggle(): void {
    // The wheels report only a turn, so the value that they start on could never be chosen.
    if (chosen === null) onChange(wheels.value);
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <PickerField
        mode={wheels.mode}
        label={label}
        chosen={chosen}
        isOpen={isOpen}
        onPress={toggle}
      />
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
  wheels: { alignSelf: "center" },
});
