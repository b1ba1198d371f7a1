import { AppRegistry } from "react-native";

import type { TaskData } from "../../../modules/expedited-work";
import { log } from "../log";

export function registerHeadlessTask(name: string, task: (payload: string) => Promise<void>): void {
  // React Native leaves a task that rejects running until its time limit.
  const run = ({ payload }: TaskData): Promise<void> =>
    task(payload).catch((error) => log.error(`The ${name} task failed`, error));
  AppRegistry.registerHeadlessTask(name, () => run);
}
