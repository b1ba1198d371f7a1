import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { clock } from "../clock";
import { pickers } from "./pickers";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("../device", () => ({ device: { locale: () => "en-GB" } }));

function openDialog(field) {
  render(field);
  fireEvent.press(screen.getByRole("button", { name: field.props.label }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ["Pacific/Kiritimati", "+14:00"],
  ["Pacific/Pago_Pago", "-11:00"],
])("the date dialog keeps the day in %s", (zone, offset) => {
  jest.spyOn(clock, "timeZone").mockReturnValue(zone);
  const onChange = jest.fn();
  const days = { value: "2024-02-29", earliest: "1900-01-01", latest: "2026-06-15" };
  const dialog = openDialog(<pickers.DayPicker label="Start date" {...days} onChange={onChange} />);
  expect(dialog.value).toEqual(new Date(`2024-02-29T12:00${offset}`));
  expect(dialog.maximumDate).toEqual(new Date(`2026-06-15T12:00${offset}`));
  expect(dialog.minimumDate.toLocaleDateString("en-CA", { timeZone: zone })).toBe("1900-01-01");

  dialog.onValueChange({}, new Date(`2025-01-01T00:00${offset}`));
  expect(onChange).toHaveBeenCalledWith("2025-01-01");
});

test("the time dialog gives the minute of the day", () => {
  const onChange = jest.fn();
  const dialog = openDialog(
    <pickers.TimePicker label="Time" minuteOfDay={540} onChange={onChange} />,
  );
  expect(screen.getByText(/9:00/)).toBeOnTheScreen();
  dialog.onValueChange({}, new Date("2026-06-15T21:45Z"));
  expect(onChange).toHaveBeenCalledWith(21 * 60 + 45);
});
