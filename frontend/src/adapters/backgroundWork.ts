import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { BackgroundNotificationTaskResult } from "expo-notifications";
import { defineTask } from "expo-task-manager";

import type { Services } from "@/services/Services";
import { catchUp } from "@/store/catchUp";
import { storeFor } from "@/store/createStore";

import type { PlatformParts } from "./PlatformParts";

// The system keeps these names between releases.
const TIMED_TASK = "catch-up";
const PUSH_TASK = "catch-up-on-push";

/** The least that Android allows. An iPhone may wait hours. */
const MINUTES_BETWEEN_RUNS = 15;

/** Call it as the bundle loads: the system can start the app for a task, with no screen. */
export function startBackgroundWork(
  services: Services,
  { runOnPush, runOnWidgetUpdate }: PlatformParts,
): void {
  defineTask(TIMED_TASK, () => catchUpUnseen(services).then(() => BackgroundTaskResult.Success));
  defineTask(PUSH_TASK, () =>
    catchUpUnseen(services).then(() => BackgroundNotificationTaskResult.NewData),
  );
  runOnWidgetUpdate?.(() => catchUpUnseen(services));
  Promise.all([
    registerTaskAsync(TIMED_TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }),
    runOnPush?.(PUSH_TASK),
  ]).catch((error) => services.log.error("Registering the background tasks failed", error));
}

async function catchUpUnseen(services: Services): Promise<void> {
  const store = storeFor(services);
  await store.ready;
  await store.dispatch(catchUp());
}
