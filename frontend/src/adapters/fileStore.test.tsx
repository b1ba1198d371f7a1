import { Directory, File, Paths } from "expo-file-system";

import { createFileStore, temporaryFiles } from "./fileStore";

let files;
let count = 0;
beforeEach(() => (files = createFileStore(new Directory(Paths.document, String((count += 1))))));

test("writes into new folders, replaces, lists, and removes a file or a whole folder", async () => {
  await files.write("notes/images/a.jpg", Uint8Array.of(1));
  await files.write("notes/images/a.jpg", Uint8Array.of(2, 3));
  await files.write("notes/images/b.jpg", new Uint8Array());
  expect([...(await files.read("notes/images/a.jpg"))]).toEqual([2, 3]);
  expect((await files.list("notes/images")).sort()).toEqual(["a.jpg", "b.jpg"]);

  await files.remove("notes/images/b.jpg");
  expect(await files.list("notes/images")).toEqual(["a.jpg"]);
  await files.remove("notes");
  await files.remove("notes");
  expect(await files.list("notes")).toEqual([]);
  expect(await files.read("notes/images/a.jpg")).toBeNull();
  expect(await files.uri("notes/images/a.jpg")).toBeNull();
});

test("a write that fails leaves the old file whole, and no other", async () => {
  await files.write("photos/a.jpg", Uint8Array.of(1));
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left");
  });
  await expect(files.write("photos/a.jpg", Uint8Array.of(2))).rejects.toThrow("No space left");
  expect([...(await files.read("photos/a.jpg"))]).toEqual([1]);
  expect(await files.list("photos")).toEqual(["a.jpg"]);
});

test("taking a file deletes it", async () => {
  await files.write("a.jpg", Uint8Array.of(7));
  expect([...(await temporaryFiles.takeBytes(await files.uri("a.jpg")))]).toEqual([7]);
  expect(await files.read("a.jpg")).toBeNull();
});
