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
    const entries = readEntries(listings, directory.count);
    const unpacked = entries.reduce((sum, { size }) => sum + size, 0);
    if (unpacked > LIMITS.unpackedBytes) throw new BadBackup("too_large");
    return new ZipReader(file, new Map(entries.map((entry) => [entry.name, entry])));
  }

  get names(): string[] {
    return [...this.entries.keys()];
  }

  async read(name: string, maxBytes: number): Promise<Bytes> {
    const entry = this.entries.get(name);
    if (!entry) throw new BadBackup("incomplete");
    const { size, packedSize, headerOffset } = entry;
    if (Math.max(size, packedSize) > maxBytes) throw new BadBackup("part_too_large");

    const skip = headerLength(await readRange(this.file, headerOffset, HEADER.length));
    if (skip === null) throw new BadBackup("damaged");
    return unpackEntry(entry, await readRange(this.file, headerOffset + skip, packedSize));
  }
}

function readRange(file: IncomingFile, offset: number, length: number): Promise<Bytes> {
  if (offset + length > file.size) throw new BadBackup("damaged");
  return file.read(offset, length);
}
