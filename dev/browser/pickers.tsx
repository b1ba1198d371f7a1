import type { CSSProperties, ReactElement } from "react";

import type { DayPickerProps, Pickers, TimePickerProps } from "@/services/Pickers";
import { colors, inputBox, typography } from "@/theme";

function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={earliest}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={field}
    />
  );
}

function TimePicker({ label, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={new Date(minuteOfDay * 60_000).toISOString().slice(11, 16)}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber / 60_000)}
      style={field}
    />
  );
}

export const pickers: Pickers = { DayPicker, TimePicker };

const { paddingHorizontal, ...box } = inputBox;
const field: CSSProperties = {
  ...box,
  paddingInline: paddingHorizontal,
  boxSizing: "border-box",
  borderStyle: "solid",
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
