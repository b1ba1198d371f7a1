import { describe, expect, it } from "vitest";

import { blankDateForm, dateFormOf, withDate } from "@/domain/milestones/dateForm";

import { selectCelebrations, selectNextOccasion } from "./selectors";
import { addDate, deleteDate, editDate } from "./thunks";
import { createPhone, createWorld } from "../../../../dev/testing";
import { pairedPhones } from "../../../../dev/testing/pair";
import { selectOwnDates, selectWidgetConfig } from "../records/selectors";
import { saveChanges } from "../records/thunks";
import { syncNow } from "../sync/syncNow";

const form = { ...blankDateForm("2026-08-01"), title: "Lisbon" };
const COUPLE = "👩‍❤️‍👨";

describe("own dates", () => {
  it("take a pasted title as a tidy one, and count an emoji as one character", async () => {
    const { phone } = await createPhone({ counter: {}, plus: "lifetime" });
    await phone.dispatch(addDate({ ...form, title: " Trip\r\nto\u00a0 Lisbon\t" }));
    await phone.dispatch(addDate({ ...form, title: `${COUPLE.repeat(40)} ` }));
    await phone.restart();
    const titles = phone.select(selectOwnDates).map(({ title }) => title);
    expect(titles.sort()).toEqual(["Trip to Lisbon", COUPLE.repeat(40)]);
  });

  it.each([
    [{ title: " \n " }, "Give this date a title."],
    [{ title: "a".repeat(41) }, "Keep it to 40 characters."],
    [{ date: "2026-02-30" }, "Pick a date that exists."],
    [{ date: "" }, "Pick a date."],
  ])("refuse %j", async (fields, message) => {
    const { phone } = await createPhone({ counter: {} });
    await expect(phone.dispatch(addDate({ ...form, ...fields }))).rejects.toThrow(message);
    expect(phone.select(selectOwnDates)).toEqual([]);
  });

  it("stop at one without Plus, until that one is deleted", async () => {
    const { phone } = await createPhone({ counter: {} });
    const id = await phone.dispatch(addDate(form));
    await expect(phone.dispatch(addDate(form))).rejects.toThrow("needs Plus");
    await phone.dispatch(deleteDate(id));
    await phone.dispatch(addDate({ ...form, title: "Porto" }));
    expect(phone.select(selectOwnDates)).toMatchObject([{ title: "Porto" }]);
  });

  it("keep what changed elsewhere while their sheet was open", async () => {
    const { phone } = await createPhone({ counter: {} });
    const id = await phone.dispatch(addDate(form));
    await phone.dispatch(saveChanges({ dates: { [id]: { date: "2026-08-08" } } }));
    await phone.dispatch(editDate(id, form, { ...form, title: "Porto" }));
    expect(phone.select(selectOwnDates)).toMatchObject([{ title: "Porto", date: "2026-08-08" }]);

    await phone.dispatch(deleteDate(id));
    await expect(phone.dispatch(editDate(id, form, form))).rejects.toThrow("just been deleted");
  });

  it("take the widget in turn, and give it back when deleted", async () => {
    const { phone } = await createPhone({ counter: {}, plus: "lifetime" });
    const shown = () => phone.select(selectWidgetConfig).displayedDateId;
    const first = await phone.dispatch(addDate({ ...form, showOnWidget: true }));
    const second = await phone.dispatch(addDate(form));
    expect(shown()).toBe(first);
    await phone.dispatch(editDate(second, form, { ...form, showOnWidget: true }));
    await phone.dispatch(deleteDate(first));
    expect(shown()).toBe(second);
    await phone.dispatch(deleteDate(second));
    expect(shown()).toBeNull();
  });
});

describe("a birthday", () => {
  const TODAY = "2026-06-15";
  const birthday = { ...form, title: "Mia", kind: "birthday" } as const;

  it("keeps its year only if the age is to be shown", async () => {
    const { phone } = await createPhone({ counter: {} });
    const saved = () => phone.select(selectOwnDates)[0];
    const id = await phone.dispatch(addDate(withDate(birthday, "1996-02-29", TODAY)));
    expect(saved().date).toBe("1996-02-29");

    const opened = dateFormOf(saved(), null, TODAY);
    await phone.dispatch(editDate(id, opened, { ...opened, showAge: false }));
    expect(saved().date).toBe("1904-02-29");
    expect(dateFormOf(saved(), null, TODAY)).toMatchObject({ date: "2028-02-29", showAge: false });
  });

  it("with no year gets the one in its picker when it becomes another kind", async () => {
    const { phone } = await createPhone({ counter: {} });
    const id = await phone.dispatch(addDate(birthday));
    const opened = dateFormOf(phone.select(selectOwnDates)[0], null, TODAY);
    await phone.dispatch(editDate(id, opened, { ...opened, kind: "countdown" }));
    expect(phone.select(selectOwnDates)).toMatchObject([{ date: "2026-08-01" }]);
  });

  it("leads a day that it shares with a month, but not with day 100", async () => {
    const dates = ["1990-04-01", "1990-04-11"].map((date) => ({
      title: "Mia",
      kind: "birthday",
      date,
    }));
    const counter = { startDate: "2026-01-01", dates };
    const { phone, world } = await createPhone({
      now: "2026-04-01 12:00",
      counter,
      plus: "lifetime",
    });
    const today = () => phone.select(selectCelebrations).map(({ own, key }) => own?.title ?? key);
    expect(today()).toEqual(["Mia", "month_3"]);
    expect(phone.select(selectNextOccasion)).toMatchObject({
      occasion: { key: "d100" },
      daysLeft: 10,
    });
    world.moveClock({ days: 10 });
    expect(today()).toEqual(["d100", "Mia"]);
  });
});

describe("a kind of date from a later release", () => {
  it("is only hidden on the partner's phone, which keeps it whole", async () => {
    const { alex, sam } = await pairedPhones(await createWorld({ server: true }));
    const id = await alex.dispatch(addDate(form));
    const samSeesAs = async (kind: string) => {
      await alex.dispatch(saveChanges({ dates: { [id]: { kind } } }));
      for (const phone of [alex, sam]) await phone.dispatch(syncNow());
      await sam.restart();
      return sam.select(selectOwnDates);
    };
    expect(await samSeesAs("nameDay")).toEqual([]);
    expect(await samSeesAs("birthday")).toMatchObject([{ title: "Lisbon", kind: "birthday" }]);
    expect(sam.inspect().errors).toEqual([]);
  });
});
