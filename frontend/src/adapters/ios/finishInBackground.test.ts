import { expect, test, vi } from "vitest";

import { finishInBackground } from "./finishInBackground";
import { backgroundTime } from "../../../modules/background-time";

vi.mock("../../../modules/background-time", () => ({ backgroundTime: {} }));

test("each work holds a task of its own until it ends, even if it ends first", async () => {
  const events = [];
  const mainThread = () => new Promise((resolve) => setTimeout(resolve));
  backgroundTime.begin = (id) => mainThread().then(() => events.push(`begin ${id}`));
  backgroundTime.end = async (id) => events.push(`end ${id}`);

  let endUpload;
  const upload = finishInBackground(() => new Promise((resolve) => (endUpload = resolve)));
  await expect(finishInBackground(() => Promise.reject(new Error("No room")))).rejects.toThrow(
    "No room",
  );
  await expect.poll(() => events).toEqual(["begin 1", "begin 2", "end 2"]);

  endUpload("sent");
  expect(await upload).toBe("sent");
  await expect.poll(() => events.at(-1)).toBe("end 1");
});
