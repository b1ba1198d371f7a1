import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import { BadBackup } from "@/domain/backup/BadBackup";
import { LIMITS } from "@/domain/backup/limits";
import type { Bytes } from "@/domain/bytes";
import type { OutgoingFile } from "@/services/Documents";

import { saving } from "../storage/shelf";

/** Holds one entry in memory at a time, and keeps to the limits that `ZipReader` enforces. */
export class ZipWriter {
  private readonly unwritten: Bytes[] = [];
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.unwritten.push(piece);
  });
  private entries = 0;
  private unpackedBytes = 0;

  constructor(private readonly file: OutgoingFile) {}

  async add(name: string, bytes: Bytes, maxBytes: number, { deflate = false } = {}): Promise<void> {
    this.entries += 1;
    this.unpackedBytes += bytes.length;
    if (bytes.length > maxBytes) throw new BadBackup("part_too_large");
    if (this.entries > LIMITS.entries) throw new BadBackup("too_many");
    if (this.unpackedBytes > LIMITS.unpackedBytes) throw new BadBackup("too_large");

    const entry = deflate ? new ZipDeflate(name) : new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    await this.flush();
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async flush(): Promise<void> {
    for (const piece of this.unwritten.splice(0)) await saving(this.file.append(piece));
  }
}
