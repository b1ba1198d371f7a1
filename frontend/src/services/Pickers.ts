import type { ComponentType } from "react";

import type { Day } from "@/domain/calendar";

export interface DayPickerProps {
  /** Spoken only; the form draws the visible label. */
  label: string;
  /** Empty while no whole day is chosen. */
  value: Day;
  /** A picker may still give a day outside these, so the form checks too. */
  earliest: Day;
  latest: Day;
  onChange: (day: Day) => void;
}

export interface TimePickerProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** The platform's own inputs, each the size of one text field. */
export interface Pickers {
  DayPicker: ComponentType<DayPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
