import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Services } from "@/services/Services";
import { catchUp } from "@/store/catchUp";
import { storeFor } from "@/store/createStore";

import type { HeadlessApp, PlatformParts } from "./PlatformParts";

/** The system keeps this name between releases. */
const TIMED_TASK = "catch-up";

/** The least that Android allows. An iPhone may wait hours. */
const MINUTES_BETWEEN_RUNS = 15;

/** Call it as the bundle loads: the system can start the app for a task, with no screen. */
export function startBackgroundWork(services: Services, { registerTasks }: PlatformParts): void {
  const app: HeadlessApp = {
    start: () => storeFor(services).ready,
    catchUp: () => app.start().then(() => storeFor(services).dispatch(catchUp())),
  };
  defineTask(TIMED_TASK, () => app.catchUp().then(() => BackgroundTaskResult.Success));
  Promise.all([
    registerTaskAsync(TIMED_TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }),
    registerTasks(app),
  ]).catch((error) => services.log.error("Registering the background tasks failed", error));
}
