export interface PickedImage {
  uri: string;
  fileName: string | null;
}

export interface PhotoLibrary {
  /** No images means that the user cancelled. */
  pick(limit: number): Promise<PickedImage[] | "denied">;
  save(uri: string): Promise<"saved" | "denied">;
  /** Never asks. */
  hasAccess(): Promise<boolean>;
}
