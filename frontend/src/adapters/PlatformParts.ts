import type { PushGateway } from "@/services/PushGateway";
import type { Services } from "@/services/Services";

/** The app, as a task that runs with no screen sees it. */
export interface HeadlessApp {
  /** Resolves once the store is ready. */
  start: () => Promise<void>;
  /** Starts the app too, and then syncs and updates widgets and reminders. */
  catchUp: () => Promise<void>;
}

export interface PushAdapter extends PushGateway {
  registerTask: (app: HeadlessApp) => Promise<void>;
}

/** All that differs between an iPhone and an Android phone. */
export interface PlatformParts {
  services: Pick<
    Services,
    | "appIcons"
    | "billing"
    | "cloud"
    | "images"
    | "lifecycle"
    | "notifications"
    | "pickers"
    | "push"
    | "qr"
    | "screenLock"
    | "widgets"
  >;
  /** Tells the system what to run when it starts the app for a push, a widget or unsent work. */
  registerTasks: (app: HeadlessApp) => Promise<void>;
}
