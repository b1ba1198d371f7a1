import type { Ledger } from "./ledger";
import { PHOTO_TABLES } from "./model";

export const PHOTO_FOLDER = "photos";

/** A photo's image never changes, so its id names it for good. */
export function photoFile(photoId: string): string {
  return `${PHOTO_FOLDER}/${photoId}.jpg`;
}

/** A JPEG's small copy, for lists. Each phone makes its own, so it is in no cloud or backup. */
export function thumbnailFile(file: string): string {
  return file.replace(/\.jpg$/, ".small.jpg");
}

export function filesOfPhoto(photoId: string): string[] {
  return [thumbnailFile(photoFile(photoId)), photoFile(photoId)];
}

export function deletedPhotosIn(ledger: Ledger): string[] {
  return PHOTO_TABLES.flatMap((table) => Object.entries(ledger[table] ?? {}))
    .filter(([, { deleted, fields }]) => deleted && !fields.createdAt)
    .map(([id]) => id);
}
