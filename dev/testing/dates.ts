import { selectMemberId, selectOwnDates } from "@/store/records/selectors";
import { saveChanges } from "@/store/records/thunks";

import type { TestPhone } from "./TestPhone";
import { ownDate } from "../samples/dates";

export function addOwnDate(phone: TestPhone, title: string): Promise<void> {
  const date = { id: phone.services.random.uuid(), title, date: "2030-05-01" };
  const { id, ...fields } = ownDate({ ...date, createdAt: phone.now() });
  return phone.dispatch(
    saveChanges({ dates: { [id]: { ...fields, addedBy: phone.select(selectMemberId) } } }),
  );
}

export function dateTitlesOn(phone: TestPhone): string[] {
  return phone.select(selectOwnDates).map(({ title }) => title);
}
