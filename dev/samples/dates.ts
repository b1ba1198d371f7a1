import { type Day, plusDays } from "@/domain/calendar";
import type { OwnDate } from "@/domain/records/model";

/** An anniversary that reminds on the day, unless the fields say otherwise. */
export function ownDate(
  fields: Pick<OwnDate, "id" | "title" | "date"> & Partial<OwnDate>,
): OwnDate {
  const reminders = { remindOnDay: true, remind7: false, remind3: false };
  return { kind: "anniversary", ...reminders, createdAt: 0, ...fields };
}

/** Anniversaries with all three reminders, thirteen days apart. */
export function busyDates(count: number, first: Day): OwnDate[] {
  return Array.from({ length: count }, (_, index) =>
    ownDate({
      id: `date-${index}`,
      title: `Date ${index}`,
      date: plusDays(first, index * 13),
      remind7: true,
      remind3: true,
    }),
  );
}
