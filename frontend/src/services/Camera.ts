import type { PickedImage } from "./PhotoLibrary";

export interface Camera {
  /** Null means that the user cancelled. The photo is not put in their library. */
  takePhoto(): Promise<PickedImage | null | "denied">;
  /** Never asks. */
  hasAccess(): Promise<boolean>;
}
