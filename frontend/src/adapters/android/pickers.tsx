import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";

import { type Day, dayAt, formatDay, formatTime, instantAt } from "@/domain/calendar";
import type { DayPickerProps, Pickers, TimePickerProps } from "@/services/Pickers";

import { clock } from "../clock";
import { device } from "../device";
import { log } from "../log";
import { PickerField } from "../PickerField";

const NOON = 12 * 60;

const onError = (error: Error): void => log.error("A picker wouldn't open", error);

function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps): ReactElement {
  function open(): void {
    // The calendar reads its limits in the phone's zone, whichever one it is given.
    const zone = clock.timeZone();
    const noonOn = (day: Day): Date => new Date(instantAt(day, NOON, zone));
    DateTimePickerAndroid.open({
      mode: "date",
      value: noonOn(value || dayAt(clock.now(), zone)),
      minimumDate: noonOn(earliest),
      maximumDate: noonOn(latest),
      onValueChange: (_, date) => onChange(dayAt(date.getTime(), zone)),
      onError,
    });
  }

  const chosen = value ? formatDay(value, device.locale()) : null;
  return <PickerField mode="date" label={label} chosen={chosen} onPress={open} />;
}

function TimePicker({ label, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  const instant = minuteOfDay * millisecondsInMinute;

  function open(): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: new Date(instant),
      timeZoneName: "UTC",
      onValueChange: (_, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
      onError,
    });
  }

  const chosen = formatTime(instant, device.locale(), "UTC");
  return <PickerField mode="time" label={label} chosen={chosen} onPress={open} />;
}

export const pickers: Pickers = { DayPicker, TimePicker };
