import { expect, test } from "vitest";

import { photoFile } from "@/domain/records/photoFile";
import { seedCounter } from "@sincewe/dev/samples/seedCounter";
import { createPhone, createWorld } from "@sincewe/dev/testing";
import { everythingOn } from "@sincewe/dev/testing/notes";

import {
  selectCounter,
  selectLaunchFailure,
  selectLedger,
  selectOwnDates,
  selectPhotos,
} from "./selectors";
import { currentStorage, editCounter, saveChanges } from "./thunks";
import { startCounter } from "../lifecycle/counters";
import { deleteAllData } from "../lifecycle/leave";
import { selectNotice } from "../notices/slice";

const dates = [
  { title: "Trip", date: "2027-05-01" },
  { title: "Wedding", date: "2028-06-01" },
];

async function phoneWithNoCloud() {
  return createPhone({ cloud: "off", counter: { startDate: "2024-02-29", photos: 1, dates } });
}

const keyWith = (phone, part) =>
  [...phone.hardware.values.keys()].find((key) => key.includes(part));

test("a restart finds everything, and every value carries a format version", async () => {
  const { phone } = await phoneWithNoCloud();
  const before = phone.select(selectLedger);
  await phone.restart();
  expect(phone.select(selectLedger)).toEqual(before);
  for (const value of phone.hardware.values.values())
    expect(JSON.parse(value).format).toBeGreaterThan(0);
});

test("a full disk refuses an edit in plain words and changes nothing", async () => {
  const { phone } = await phoneWithNoCloud();
  phone.set({ diskFull: true });
  await expect(phone.dispatch(editCounter({ label: "Married" }))).rejects.toThrow(/may be full/);
  expect(phone.select(selectCounter).label).toBe("Together");

  await phone.restart();
  expect(phone.select(selectOwnDates)).toHaveLength(2);
});

test("a damaged value is reported and left as it is, and costs one record", async () => {
  const { phone, world } = await phoneWithNoCloud();
  const key = keyWith(phone, "records/dates/");
  phone.hardware.values.set(key, '{"format":1,"val');
  await phone.restart();
  await world.settle();

  expect(phone.select(selectNotice).text).toMatch(/couldn't be read/);
  expect(phone.select(selectOwnDates)).toHaveLength(1);
  expect(phone.select(selectCounter).startDate).toBe("2024-02-29");
  expect(phone.hardware.values.get(key)).toBe('{"format":1,"val');
});

test("starting again after the counter's own record is damaged keeps the rest", async () => {
  const { phone } = await phoneWithNoCloud();
  phone.hardware.values.set(keyWith(phone, "records/counter/"), "\0\0\0");
  await phone.restart();
  await phone.dispatch(startCounter({ startDate: "2024-02-29" }));
  expect(phone.select(selectOwnDates)).toHaveLength(2);
  expect(phone.select(selectPhotos)).toHaveLength(1);
});

test("a damaged root is found again through its spare", async () => {
  const { phone } = await phoneWithNoCloud();
  phone.hardware.values.set("root", "");
  await phone.restart();
  expect(phone.select(selectOwnDates)).toHaveLength(2);
});

test("data from a newer release stops the launch, and nothing is written", async () => {
  const { phone, world } = await phoneWithNoCloud();
  phone.hardware.values.set("root", '{"format":3}');
  const writes = phone.disk.writes;
  await phone.restart();
  await phone.runBackgroundTask();
  await world.settle();
  expect(phone.select(selectLaunchFailure).id).toMatch(/Update the app/);
  expect(phone.disk.writes).toBe(writes);
});

test("deleting a photo's record removes its file", async () => {
  const { phone, world } = await phoneWithNoCloud();
  const [{ id }] = phone.select(selectPhotos);
  await phone.dispatch(saveChanges({ photos: { [id]: null } }));
  await world.settle();
  expect(await phone.dispatch(currentStorage()).files.read(photoFile(id))).toBeNull();
});

test("files that are found with no root are never removed for that, until all data is deleted", async () => {
  const { phone, world } = await phoneWithNoCloud();
  phone.hardware.values.clear();
  await phone.restart();
  await phone.dispatch(startCounter({ startDate: "2024-02-29" }));
  await phone.restart();
  await world.settle();
  expect(phone.hardware.files.size).toBe(1);

  await phone.dispatch(deleteAllData());
  expect(phone.hardware.files.size).toBe(0);
});

test("photos are found after an update moves the documents folder", async () => {
  const world = await createWorld();
  const phone = await world.phone({ cloud: "off" });
  const { files } = phone.hardware.volumes;
  const { uri } = files;
  let folder = "old-folder";
  files.uri = async (name) => (await uri(name))?.replace(";", `;in=${folder};`) ?? null;
  await phone.dispatch(seedCounter({ photos: 1 }));
  await world.settle();
  const address = () =>
    phone.dispatch(currentStorage()).files.uri(photoFile(phone.select(selectPhotos)[0].id));
  expect(await address()).toContain("old-folder");

  folder = "new-folder";
  await phone.restart();
  expect(await address()).toContain("new-folder");
  expect(everythingOn(phone).includes("old-folder")).toBe(false);
});
