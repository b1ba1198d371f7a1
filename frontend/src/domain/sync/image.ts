import type { Bytes } from "../bytes";
import { strokesFromBytes } from "../notes/drawing";
import { isJpeg } from "../photos/isJpeg";
import type { Stamp } from "../records/stamp";

/** The file that a record or a note names: a photo, or a drawing's strokes. It never changes. */
export interface ImageRef {
  /** That of its record or note. */
  id: string;
  file: string;
  /** When it was added. */
  stamp: Stamp;
  /** Missing on an image from format 1. */
  digest?: string;
  /** Seals it in the shared space, in place of the pair key. */
  key?: string;
  /** It is transferred before any that is not, however old. */
  isUrgent?: boolean;
}

/** Whether the bytes are of the kind that the file's name says. */
export function fitsFile({ file }: ImageRef, bytes: Bytes): boolean {
  return file.endsWith(".jpg") ? isJpeg(bytes) : strokesFromBytes(bytes) !== null;
}
