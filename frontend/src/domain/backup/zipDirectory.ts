import type { Bytes } from "../bytes";
import { BadBackup } from "./BadBackup";
import { LIMITS } from "./limits";

// fflate reads a zip either whole, or as a stream that can take an image's bytes for a header.
// The zip's own directory says where each entry lies. Offsets follow PKWARE's APPNOTE, 4.3.

export interface Directory {
  count: number;
  offset: number;
  length: number;
}

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

const END = { signature: 0x06054b50, length: 22 };
const LISTING = { signature: 0x02014b50, length: 46 };
export const HEADER = { signature: 0x04034b50, length: 30 };

/** The end record, and the longest comment that can follow it. */
export const TAIL_LENGTH = END.length + 0xffff;

const STORED = 0;
const DEFLATED = 8;
const ENCRYPTED_FLAG = 1;
const ZIP64_MARK = 0xffffffff;

interface Fields {
  short(offset: number): number;
  long(offset: number): number;
}

function recordAt(bytes: Bytes, start: number, kind: typeof END): Fields | null {
  if (start + kind.length > bytes.length) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset + start, kind.length);
  if (view.getUint32(0, true) !== kind.signature) return null;
  return { short: (at) => view.getUint16(at, true), long: (at) => view.getUint32(at, true) };
}

/** Null if the file doesn't end as a zip does. */
export function findDirectory(tail: Bytes): Directory | null {
  for (let start = tail.length - END.length; start >= 0; start--) {
    const end = recordAt(tail, start, END);
    if (!end) continue;
    const directory = { count: end.short(10), length: end.long(12), offset: end.long(16) };
    if (directory.offset === ZIP64_MARK) throw new BadBackup("unsupported");
    if (directory.count > LIMITS.entries) throw new BadBackup("too_many");
    if (directory.length > LIMITS.directoryBytes) throw new BadBackup("damaged");
    return directory;
  }
  return null;
}

export function readEntries(directory: Bytes, count: number): ZipEntry[] {
  const decoder = new TextDecoder();
  let start = 0;
  return Array.from({ length: count }, () => {
    const listing = recordAt(directory, start, LISTING);
    if (!listing) throw new BadBackup("damaged");
    const nameEnd = start + LISTING.length + listing.short(28);
    const name = decoder.decode(directory.subarray(start + LISTING.length, nameEnd));
    start = nameEnd + listing.short(30) + listing.short(32);
    // Some Windows tools write their own separator.
    return entryOf(name.replaceAll("\\", "/"), listing);
  });
}

function entryOf(name: string, listing: Fields): ZipEntry {
  const method = listing.short(10);
  const extent = {
    packedSize: listing.long(20),
    size: listing.long(24),
    headerOffset: listing.long(42),
  };
  if (listing.short(8) & ENCRYPTED_FLAG) throw new BadBackup("encrypted");
  if (![STORED, DEFLATED].includes(method) || Object.values(extent).includes(ZIP64_MARK)) {
    throw new BadBackup("unsupported");
  }
  return { name, isDeflated: method === DEFLATED, crc: listing.long(16), ...extent };
}

/** How far an entry's data lies from the start of its header. Null if this is no header. */
export function headerLength(bytes: Bytes): number | null {
  const header = recordAt(bytes, 0, HEADER);
  return header && HEADER.length + header.short(26) + header.short(28);
}
