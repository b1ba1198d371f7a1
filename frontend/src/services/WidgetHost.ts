import type { FileStore } from "./FileStore";

export interface WidgetHost {
  /** The container that the widgets can read with the app closed. */
  files: FileStore;
  reload(): Promise<void>;
}
