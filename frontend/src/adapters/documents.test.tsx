import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { documents, gatherCapture } from "./documents";

const chosen = () => new File(Paths.document, "ours.zip");

beforeEach(() => {
  chosen().create({ overwrite: true });
  chosen().write(Uint8Array.of(1, 2, 3));
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: chosen(), canceled: false });
});

test("reads a picked file from the cache, and leaves only a user's own file behind", async () => {
  const open = jest.spyOn(File.prototype, "open");
  const file = await documents.pick();
  expect(open.mock.contexts[0].uri).toContain(Paths.cache.uri);
  expect(file).toMatchObject({ name: "ours.zip", size: 3 });
  expect([...(await file.read(1, 2))]).toEqual([2, 3]);

  await file.close();
  expect(Paths.cache.list()).toEqual([]);
  expect(chosen().exists).toBe(Platform.OS === "android");
});

test("clears the copy of a file that was never closed", async () => {
  await documents.pick();
  expect(Paths.cache.list()).toHaveLength(1);
  await documents.clearCopies();
  expect(Paths.cache.list()).toEqual([]);
});

test("clears a captured card, wherever view-shot put it", async () => {
  const { uri } = chosen();
  const card = await gatherCapture(Platform.OS === "ios" ? uri.replace("file://", "") : uri);
  expect([...(await new File(card).bytes())]).toEqual([1, 2, 3]);
  await documents.clearCopies();
  expect([chosen().exists, new File(card).exists]).toEqual([false, false]);
});
