import { setItemAsync } from "expo-secure-store";

import { secureStore } from "./secureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
  setItemAsync: jest.fn(),
}));

test("keys can be read on a locked phone, and the extensions get only the note key", async () => {
  await secureStore.write("device-id", "a");
  await secureStore.write("note-key", "b");
  const keychainAccessible = "after first unlock";
  expect(setItemAsync.mock.calls).toEqual([
    ["device-id", "a", { keychainAccessible }],
    ["note-key", "b", { keychainAccessible, accessGroup: "group.app.sincewe" }],
  ]);
});
