import { expect, test } from "vitest";

import { exportCalendar } from "./thunks";
import { createPhone } from "../../../../dev/testing";
import { exportFile, importFile } from "../../../../dev/testing/backups";

async function eventIds(phone) {
  await phone.dispatch(exportCalendar());
  return (await phone.hardware.sharedFiles.at(-1).text()).match(/^UID:.*/gm);
}

test("a counter's events keep their ids through a backup, and another counter's differ", async () => {
  const counter = { dates: [{ title: "Lisbon", date: "2026-08-01" }] };
  const { phone, world } = await createPhone({ counter });
  const ids = await eventIds(phone);

  world.moveClock({ minutes: 5 });
  const moved = await world.phone();
  await importFile(moved, await exportFile(phone));
  expect(await eventIds(moved)).toEqual(ids);

  const others = await eventIds(await world.phone({ counter }));
  expect(others.filter((id) => ids.includes(id))).toEqual([]);
});
