import type { Lifecycle } from "@/services/Lifecycle";

import { expeditedWork } from "../../../modules/expedited-work";
import { clock } from "../clock";
import { log } from "../log";
import type { HeadlessApp } from "../PlatformParts";
import { registerHeadlessTask } from "./headlessTask";

/** The system keeps this name between releases. */
const FINISH_TASK = "finish-sending";
/** A task that starts later than this has waited for a network, or for a new process. */
const LATE_AFTER_MS = 5000;

/** Keeps one expedited job running for as long as any work is under way. */
export class BackgroundTime {
  private readonly underWay = new Set<Promise<unknown>>();
  private hasJob = false;

  finish: Lifecycle["finishInBackground"] = async (work) => {
    this.requestJob();
    const result = work().finally(() => this.underWay.delete(result));
    this.underWay.add(result);
    return result;
  };

  registerTask(app: HeadlessApp): void {
    registerHeadlessTask(FINISH_TASK, async (requestedAt) => {
      this.hasJob = true;
      try {
        // The work that asked for this job has most likely failed, so what it left is sent now.
        if (clock.now() - Number(requestedAt) > LATE_AFTER_MS) await app.catchUp();
      } finally {
        while (this.underWay.size > 0) await Promise.allSettled(this.underWay);
        this.hasJob = false;
      }
    });
  }

  private requestJob(): void {
    if (this.hasJob) return;
    this.hasJob = true;
    expeditedWork.runWhenOnline(FINISH_TASK, String(clock.now())).catch((error) => {
      this.hasJob = false;
      log.error("Asking for background time failed", error);
    });
  }
}
