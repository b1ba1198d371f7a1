import { Inflate, ZipPassThrough } from "fflate";

import type { Bytes } from "../bytes";
import { BadBackup } from "./BadBackup";
import type { ZipEntry } from "./zipDirectory";

/** Deflate can swell a thousandfold, so small steps catch an entry that lies about its size. */
const STEP_BYTES = 16_384;

export function unpackEntry({ isDeflated, size, crc }: ZipEntry, packed: Bytes): Bytes {
  const bytes = isDeflated ? inflate(packed, size) : packed;
  if (bytes.length !== size || crc32(bytes) !== crc) throw new BadBackup("damaged");
  return bytes;
}

function inflate(packed: Bytes, size: number): Bytes {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((piece) => {
    // Throws once there is more than the entry declared.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let start = 0; start < packed.length; start += STEP_BYTES) {
      const end = start + STEP_BYTES;
      stream.push(packed.subarray(start, end), end >= packed.length);
    }
  } catch (cause) {
    throw new BadBackup("damaged", { cause });
  }
  return bytes.subarray(0, filled);
}

/** fflate offers its checksum only as part of a zip entry. */
function crc32(bytes: Bytes): number {
  const entry = new ZipPassThrough("");
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
