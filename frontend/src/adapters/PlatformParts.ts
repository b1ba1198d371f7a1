import type { Services } from "@/services/Services";

/** All that differs between an iPhone and an Android phone. */
export interface PlatformParts {
  services: Pick<
    Services,
    | "appIcons"
    | "billing"
    | "cloud"
    | "images"
    | "notifications"
    | "pickers"
    | "push"
    | "qr"
    | "screenLock"
    | "widgets"
  >;
  /** Has each silent push run the named task. */
  runOnPush?: (task: string) => Promise<unknown>;
  /** Has each update that the system gives a widget run this too. */
  runOnWidgetUpdate?: (catchUp: () => Promise<void>) => void;
}
