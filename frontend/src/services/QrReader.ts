import type { ComponentType } from "react";

export interface ViewfinderProps {
  onRead: (text: string) => void;
}

export interface QrReader {
  requestCamera(): Promise<"granted" | "denied">;
  /** Never asks. */
  hasAccess(): Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** The text of a QR code in an image, or null if it holds none. */
  readImage(uri: string): Promise<string | null>;
}
