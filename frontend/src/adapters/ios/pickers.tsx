import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";

import { type Day, dayAt, formatDay, formatTime, utcDay } from "@/domain/calendar";
import type { DayPickerProps, Pickers, TimePickerProps } from "@/services/Pickers";

import { clock } from "../clock";
import { device } from "../device";
import { WheelField } from "./WheelField";

const utcNoon = (day: Day): Date => new Date(`${day}T12:00:00Z`);

function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps): ReactElement {
  const today = dayAt(clock.now(), clock.timeZone());
  const [, nearestToToday = today] = [earliest, today, latest].sort();
  return (
    <WheelField
      mode="date"
      label={label}
      chosen={value ? formatDay(value, device.locale()) : null}
      locale={device.locale()}
      value={utcNoon(value || nearestToToday)}
      minimumDate={new Date(`${earliest}T00:00:00Z`)}
      maximumDate={new Date(`${latest}T23:59:59Z`)}
      onChange={(date) => onChange(utcDay(date))}
    />
  );
}

function TimePicker({ label, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  // Any day serves but the first of 1970, whose midnight the wheels take for no value.
  const instant = Date.UTC(2000, 0) + minuteOfDay * millisecondsInMinute;
  return (
    <WheelField
      mode="time"
      label={label}
      chosen={formatTime(instant, device.locale(), "UTC")}
      value={new Date(instant)}
      onChange={(date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}

export const pickers: Pickers = { DayPicker, TimePicker };
