import { Inflate, ZipPassThrough } from "fflate";

import type { Bytes } from "../bytes";
import { clamp } from "../clamp";
import { BadBackup } from "./BadBackup";
import type { ZipEntry } from "./zipDirectory";

/** A phone takes a few milliseconds over the checksum of this much. */
const PIECE_BYTES = 32_768;
/** Deflate can swell a thousandfold, so small steps catch an entry that lies about its size. */
const PACKED_STEP = { least: 64, most: 8192 };

export function* piecesOf(bytes: Bytes, length = PIECE_BYTES): Generator<Bytes> {
  for (let at = 0; at < bytes.length; at += length) yield bytes.subarray(at, at + length);
}

/** Gives an entry a piece at a time, and throws after the last if they don't match its checksum. */
export function* unpackEntry({ isDeflated, size, crc }: ZipEntry, packed: Bytes): Generator<Bytes> {
  // fflate offers its checksum only as part of a zip entry.
  const seen = new ZipPassThrough("");
  seen.ondata = () => undefined;
  for (const piece of isDeflated ? inflate(packed, size) : piecesOf(packed)) {
    if (seen.size + piece.length > size) throw new BadBackup("damaged");
    seen.push(piece);
    yield piece;
  }
  seen.push(new Uint8Array(), true);
  if (seen.size !== size || seen.crc >>> 0 !== crc) throw new BadBackup("damaged");
}

function* inflate(packed: Bytes, size: number): Generator<Bytes> {
  const inflated: Bytes[] = [];
  const stream = new Inflate((bytes) => inflated.push(bytes));
  const forOnePiece = Math.ceil((PIECE_BYTES * packed.length) / Math.max(size, 1));
  let left = packed.length;
  for (const step of piecesOf(packed, clamp(forOnePiece, PACKED_STEP.least, PACKED_STEP.most))) {
    left -= step.length;
    try {
      stream.push(step, left === 0);
    } catch (cause) {
      throw new BadBackup("damaged", { cause });
    }
    for (const bytes of inflated.splice(0)) yield* piecesOf(bytes);
  }
}
