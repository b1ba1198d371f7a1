import type { Bytes } from "@/domain/bytes";

export interface IncomingFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  close(): Promise<void>;
}

export interface OutgoingFile {
  append(bytes: Bytes): Promise<void>;
  /** Finishes the file and offers it in the share sheet. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

/** Files that pass between SinceWe and other apps, a piece at a time. */
export interface Documents {
  /** Null if the user cancels. */
  pick(): Promise<IncomingFile | null>;
  create(name: string, mimeType: string): Promise<OutgoingFile>;
  /** Deletes the temporary copies of what was handed over, captured or picked. */
  clearCopies(): Promise<void>;
}
