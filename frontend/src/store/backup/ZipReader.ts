import { BadBackup } from "@/domain/backup/BadBackup";
import { LIMITS } from "@/domain/backup/limits";
import { unpackEntry } from "@/domain/backup/unpackEntry";
import {
  findDirectory,
  HEADER,
  headerLength,
  readEntries,
  TAIL_LENGTH,
  type ZipEntry,
} from "@/domain/backup/zipDirectory";
import type { Bytes } from "@/domain/bytes";
import type { IncomingFile } from "@/services/Documents";

import { type OnProgress, withPauses } from "../progress";
import { timeSlice } from "../timeSlice";

/** Holds one entry in memory at a time. A name is only ever looked up, never used as a path. */
export class ZipReader {
  private constructor(
    private readonly file: IncomingFile,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(file: IncomingFile): Promise<ZipReader> {
    const tailLength = Math.min(file.size, TAIL_LENGTH);
    const directory = findDirectory(await file.read(file.size - tailLength, tailLength));
    if (!directory) {
      const start = await file.read(0, Math.min(file.size, HEADER.length));
      throw new BadBackup(headerLength(start) === null ? "not_zip" : "cut_short");
    }

    const listings = await readRange(file, directory.offset, directory.length);
    const entries = new Map<string, ZipEntry>();
    const pause = timeSlice();
    let unpackedBytes = 0;
    for (const entry of readEntries(listings, directory.count)) {
      unpackedBytes += entry.size;
      if (unpackedBytes > LIMITS.unpackedBytes) throw new BadBackup("too_large");
      entries.set(entry.name, entry);
      await pause();
    }
    return new ZipReader(file, entries);
  }

  get names(): string[] {
    return [...this.entries.keys()];
  }

  async read(name: string, maxBytes: number): Promise<Bytes> {
    const bytes = new Uint8Array(this.entry(name, maxBytes).size);
    await this.stream(name, maxBytes, (piece, offset) => bytes.set(piece, offset));
    return bytes;
  }

  /** Hands an entry over a piece at a time. The pieces are known to be sound once it resolves. */
  async stream(
    name: string,
    maxBytes: number,
    take: (piece: Bytes, offset: number) => void,
    onProgress?: OnProgress,
  ): Promise<void> {
    const entry = this.entry(name, maxBytes);
    const skip = headerLength(await readRange(this.file, entry.headerOffset, HEADER.length));
    if (skip === null) throw new BadBackup("damaged");
    const packed = await readRange(this.file, entry.headerOffset + skip, entry.packedSize);

    const report = withPauses(onProgress);
    let offset = 0;
    for (const piece of unpackEntry(entry, packed)) {
      take(piece, offset);
      offset += piece.length;
      await report(offset / entry.size);
    }
  }

  private entry(name: string, maxBytes: number): ZipEntry {
    const entry = this.entries.get(name);
    if (!entry) throw new BadBackup("incomplete");
    if (Math.max(entry.size, entry.packedSize) > maxBytes) throw new BadBackup("part_too_large");
    return entry;
  }
}

function readRange(file: IncomingFile, offset: number, length: number): Promise<Bytes> {
  if (offset + length > file.size) throw new BadBackup("damaged");
  return file.read(offset, length);
}
