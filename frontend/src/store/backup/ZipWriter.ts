import { concatBytes } from "@noble/hashes/utils.js";
import { Zip, ZipPassThrough } from "fflate";

import { BadBackup } from "@/domain/backup/BadBackup";
import { LIMITS } from "@/domain/backup/limits";
import { piecesOf } from "@/domain/backup/unpackEntry";
import type { Bytes } from "@/domain/bytes";
import type { OutgoingFile } from "@/services/Documents";

import { saving } from "../storage/CounterStorage";
import { timeSlice } from "../timeSlice";

/**
 * Holds one entry in memory at a time, and keeps to the limits that `ZipReader` enforces. Nothing
 * is deflated: images don't shrink, and a phone takes seconds to deflate years of notes.
 */
export class ZipWriter {
  private readonly unwritten: Bytes[] = [];
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.unwritten.push(piece);
  });
  private readonly pause = timeSlice();
  private entries = 0;
  private unpackedBytes = 0;

  constructor(private readonly file: OutgoingFile) {}

  /** `fill` writes the entry's bytes, in one call or many. */
  async add(
    name: string,
    maxBytes: number,
    fill: (write: (bytes: Bytes) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    this.entries += 1;
    if (this.entries > LIMITS.entries) throw new BadBackup("too_many");
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);

    await fill(async (bytes) => {
      this.unpackedBytes += bytes.length;
      if (entry.size + bytes.length > maxBytes) throw new BadBackup("part_too_large");
      if (this.unpackedBytes > LIMITS.unpackedBytes) throw new BadBackup("too_large");
      for (const piece of piecesOf(bytes)) {
        entry.push(piece);
        await this.pause();
      }
      await this.flush();
    });
    entry.push(new Uint8Array(), true);
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private flush(): Promise<void> {
    return saving(this.file.append(concatBytes(...this.unwritten.splice(0))));
  }
}
