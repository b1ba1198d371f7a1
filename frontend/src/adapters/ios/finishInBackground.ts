import type { Lifecycle } from "@/services/Lifecycle";

import { backgroundTime } from "../../../modules/background-time";
import { log } from "../log";

let lastId = 0;

const report = (error: unknown): void => log.error("Asking for background time failed", error);

export const finishInBackground: Lifecycle["finishInBackground"] = async (work) => {
  const id = ++lastId;
  // The work doesn't wait for the main thread, on which the task begins.
  const begun = backgroundTime.begin(id).catch(report);
  try {
    return await work();
  } finally {
    begun.then(() => backgroundTime.end(id)).catch(report);
  }
};
