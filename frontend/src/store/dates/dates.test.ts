import { describe, expect, it } from "vitest";

import { blankDateForm } from "@/domain/milestones/dateForm";

import { addDate, deleteDate, editDate } from "./thunks";
import { createPhone } from "../../../../dev/testing";
import { selectOwnDates, selectWidgetConfig } from "../records/selectors";
import { saveChanges } from "../records/thunks";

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
