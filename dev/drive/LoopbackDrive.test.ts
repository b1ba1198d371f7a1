import { expect, test } from "vitest";

import { DRIVE_SCOPES } from "@/adapters/drive/DriveAuthorization";

import { startDrive } from "./startDrive";

test("the loopback Drive shows each caller only what its scopes or its link allow", async () => {
  const { drive, settingsOf, phone } = await startDrive();
  const alex = phone("alex");
  await alex.put({ address: await alex.createSpace() }, "note", Buffer.from("hello"));
  await alex.put("private", "keys", Buffer.from("secret"));
  const [, note, keys] = drive.files.values();
  const diary = { ...note, id: "diary", name: "diary", parents: ["root"], madeByApp: false };
  drive.files.set(diary.id, diary);

  const { url, apiKey } = settingsOf("anyone");
  async function seenWith(headers) {
    const seen = [];
    for (const { id, name } of [note, keys, diary]) {
      if ((await fetch(`${url}/drive/v3/files/${id}?alt=media`, { headers })).ok) seen.push(name);
    }
    return seen;
  }
  const user = (account, ...scopes) => ({
    Authorization: `Bearer ${drive.issueToken({ account, scopes })}`,
  });
  const everyKey = [note, keys, diary].map((file) => `${file.id}/${file.resourceKey}`).join();
  const links = { "X-Goog-Drive-Resource-Keys": everyKey };

  expect(await seenWith(user("alex", DRIVE_SCOPES[0]))).toEqual(["keys"]);
  expect(await seenWith(user("alex", DRIVE_SCOPES[1]))).toEqual(["note"]);
  expect(await seenWith({ ...user("sam", ...DRIVE_SCOPES), ...links })).toEqual([]);
  expect(await seenWith({ "X-Goog-Api-Key": apiKey, ...links })).toEqual(["note"]);
  expect(await seenWith({ "X-Goog-Api-Key": apiKey })).toEqual([]);
  expect(await seenWith(links)).toEqual([]);
});
