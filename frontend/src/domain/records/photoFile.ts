import type { Ledger } from "./ledger";

export const PHOTO_FOLDER = "photos";

/** A photo's image never changes, so its id names it for good. */
export function photoFile(photoId: string): string {
  return `${PHOTO_FOLDER}/${photoId}.jpg`;
}

export function deletedPhotosIn({ photos = {} }: Ledger): string[] {
  return Object.keys(photos).filter((id) => photos[id]?.deleted && !photos[id].fields.createdAt);
}
