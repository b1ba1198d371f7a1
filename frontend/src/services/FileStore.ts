import type { Bytes } from "@/domain/bytes";

/** Files by relative name, such as `photos/ID.jpg`, since the app's folder moves on update. */
export interface FileStore {
  read(name: string): Promise<Bytes | null>;
  /** Makes the folders it needs. A write that is cut short leaves no partial file. */
  write(name: string, bytes: Bytes): Promise<void>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(name: string): Promise<void>;
  /** The bare names of the files and folders directly inside a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** An address that an image view can load now, or null if the file is missing. Never store it. */
  uri(name: string): Promise<string | null>;
}
