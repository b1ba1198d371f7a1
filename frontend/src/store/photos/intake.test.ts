import { expect, test } from "vitest";

import { addPhotos, replacePhoto } from "./intake";
import { movePhoto } from "./thunks";
import { createPhone, plainPhoto } from "../../../../dev/testing";
import { toDataUri } from "../../../../dev/testing/images";
import { selectActivePhoto } from "../plus/selectors";
import { selectPhotos } from "../records/selectors";
import { editCounter } from "../records/thunks";

const good = { uri: toDataUri(await plainPhoto("red", 60, 40)), fileName: "us.jpg" };
const broken = { uri: toDataUri(Buffer.from("not a photo")), fileName: "notes.txt" };

const idsOn = (phone) => phone.select(selectPhotos).map(({ id }) => id);
const photoFilesOn = (phone) =>
  [...phone.hardware.files.keys()].filter((name) => name.includes("/photos/"));

test("an unreadable file is reported and the others are kept", async () => {
  const { phone } = await createPhone({ counter: {}, plus: "monthly" });
  const progress = [];
  const report = await phone.dispatch(
    addPhotos([good, broken, good], (done) => progress.push(done)),
  );
  const addedIds = phone.select(selectPhotos).map(({ id }) => id);
  expect(report).toEqual({ addedIds, unreadable: [broken], leftOut: 0 });
  expect(progress).toEqual([0, 1, 2]);
  expect(phone.select(selectPhotos).map(({ order }) => order)).toEqual([0, 1]);
});

test.each([
  { plus: undefined, limit: 1 },
  { plus: "monthly", limit: 20 },
])("two picks at once stop at $limit", async ({ plus, limit }) => {
  const { phone } = await createPhone({ counter: {}, plus });
  const add = () => phone.dispatch(addPhotos(Array(12).fill(good), () => {}));
  const [first, second] = await Promise.all([add(), add()]);
  expect(idsOn(phone)).toHaveLength(limit);
  expect(first.leftOut + second.leftOut).toBe(24 - limit);
});

test("a replacement takes the old photo's place, on Home too", async () => {
  const { phone, world } = await createPhone({ counter: { photos: 3 } });
  const [first, old, last] = phone.select(selectPhotos);
  await phone.dispatch(editCounter({ activePhotoId: old.id }));

  await phone.dispatch(replacePhoto(old, good));
  await world.settle();

  const active = phone.select(selectActivePhoto);
  expect(active).toMatchObject({ width: 60, height: 40 });
  expect(idsOn(phone)).toEqual([first.id, active.id, last.id]);
  expect(photoFilesOn(phone)).toHaveLength(3);
});

test.each([
  { fault: "the file is unreadable", image: broken, message: /couldn't be read/ },
  { fault: "the image can't be written", image: good, write: 1, message: /may be full/ },
  { fault: "the record can't be written", image: good, write: 2, message: /may be full/ },
])("the old photo stays when $fault", async ({ image, write, message }) => {
  const { phone } = await createPhone({ counter: { photos: 1 } });
  const [old] = phone.select(selectPhotos);
  const [oldFile] = photoFilesOn(phone);
  if (write) phone.disk.failWrite(write);

  await expect(phone.dispatch(replacePhoto(old, image))).rejects.toThrow(message);

  await phone.restart();
  expect(idsOn(phone)).toEqual([old.id]);
  expect(photoFilesOn(phone)).toContain(oldFile);
});

test("two quick moves go two places", async () => {
  const { phone } = await createPhone({ counter: { photos: 3 } });
  const [a, b, c] = idsOn(phone);
  await Promise.all([phone.dispatch(movePhoto(a, 1)), phone.dispatch(movePhoto(a, 1))]);
  expect(idsOn(phone)).toEqual([b, c, a]);
});
