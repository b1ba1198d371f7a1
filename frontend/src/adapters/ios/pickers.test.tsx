import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { pickers } from "./pickers";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "Pacific/Kiritimati" }],
  getLocales: () => [{ languageTag: "en-GB" }],
}));

const { DayPicker, TimePicker } = pickers;
const wheels = () => screen.UNSAFE_getByType(DateTimePicker).props;

function open(picker) {
  render(picker);
  fireEvent.press(screen.getByRole("button", { name: "When" }));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-02-13T12:00Z") }));

test.each([
  ["today", "1900-01-01", "2027-02-14"],
  ["the earliest day, if that is later", "2027-02-15", "2027-02-15"],
])("an empty day field takes %s as it opens", (_, earliest, day) => {
  const onChange = jest.fn();
  open(
    <DayPicker label="When" value="" earliest={earliest} latest="2199-12-31" onChange={onChange} />,
  );
  expect(onChange.mock.calls).toEqual([[day]]);
});

test("the wheels reach back to 1900, and give the day that they show in any zone", () => {
  const onChange = jest.fn();
  open(
    <DayPicker
      label="When"
      value="2024-09-08"
      earliest="1900-01-01"
      latest="2027-02-14"
      onChange={onChange}
    />,
  );
  expect(screen.getByText("8 September 2024")).toBeTruthy();
  expect(wheels()).toMatchObject({
    locale: "en-GB",
    timeZoneName: "UTC",
    minimumDate: new Date("1900-01-01"),
  });
  wheels().onValueChange({}, new Date("1968-06-15T12:00Z"));
  expect(onChange.mock.calls).toEqual([["1968-06-15"]]);
});

test("a time is a minute of the day", () => {
  const onChange = jest.fn();
  open(<TimePicker label="When" minuteOfDay={540} onChange={onChange} />);
  expect(screen.getByText(/^0?9:00$/)).toBeTruthy();
  wheels().onValueChange({}, new Date("2000-01-01T21:45Z"));
  expect(onChange.mock.calls).toEqual([[21 * 60 + 45]]);
});
