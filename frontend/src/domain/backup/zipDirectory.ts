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
const END_64 = { signature: 0x06064b50, length: 56 };
const END_64_LOCATOR = { signature: 0x07064b50, length: 20 };
const LISTING = { signature: 0x02014b50, length: 46 };
export const HEADER = { signature: 0x04034b50, length: 30 };

/** The three end records, and the longest comment that can follow them. */
export const TAIL_LENGTH = END_64.length + END_64_LOCATOR.length + END.length + 0xffff;

const STORED = 0;
const DEFLATED = 8;
const ENCRYPTED_FLAG = 1;
/** Stands in for a number that is in the listing's Zip64 field instead. */
const ZIP64_MARK = 0xffffffff;
const ZIP64_FIELD = 1;

/** Reads a record's little-endian number, given its offset in the record and its width in bytes. */
type Fields = (offset: number, width: 2 | 4 | 8) => number;

function fieldsAt(bytes: Bytes, start: number): Fields {
  return (offset, width) => {
    const field = bytes.subarray(start + offset, start + offset + width);
    if (field.length < width) throw new BadBackup("damaged");
    return field.reduceRight((value, byte) => value * 256 + byte, 0);
  };
}

function recordAt(bytes: Bytes, start: number, kind: typeof END): Fields | null {
  if (start < 0 || start + kind.length > bytes.length) return null;
  const fields = fieldsAt(bytes, start);
  return fields(0, 4) === kind.signature ? fields : null;
}

/** Null if the file doesn't end as a zip does. */
export function findDirectory(tail: Bytes): Directory | null {
  for (let start = tail.length - END.length; start >= 0; start--) {
    const end = tail[start] === (END.signature & 0xff) && recordAt(tail, start, END);
    if (!end) continue;
    const end64 = recordAt(tail, start - END_64_LOCATOR.length - END_64.length, END_64);
    const directory = end64
      ? { count: end64(32, 8), length: end64(40, 8), offset: end64(48, 8) }
      : { count: end(10, 2), length: end(12, 4), offset: end(16, 4) };
    if (directory.count > LIMITS.entries) throw new BadBackup("too_many");
    if (directory.length > LIMITS.directoryBytes) throw new BadBackup("damaged");
    return directory;
  }
  return null;
}

export function* readEntries(directory: Bytes, count: number): Generator<ZipEntry> {
  const decoder = new TextDecoder();
  for (let start = 0, left = count; left > 0; left--) {
    const listing = recordAt(directory, start, LISTING);
    if (!listing) throw new BadBackup("damaged");
    const nameEnd = start + LISTING.length + listing(28, 2);
    const extraEnd = nameEnd + listing(30, 2);
    const name = decoder.decode(directory.subarray(start + LISTING.length, nameEnd));
    start = extraEnd + listing(32, 2);
    // Some Windows tools write their own separator.
    yield entryOf(name.replaceAll("\\", "/"), listing, directory.subarray(nameEnd, extraEnd));
  }
}

function entryOf(name: string, listing: Fields, extra: Bytes): ZipEntry {
  const method = listing(10, 2);
  if (listing(8, 2) & ENCRYPTED_FLAG) throw new BadBackup("encrypted");
  if (method !== STORED && method !== DEFLATED) throw new BadBackup("unsupported");

  // The Zip64 field holds only the marked numbers, in the order that they are read here.
  let marked = 0;
  const extent = (offset: number): number => {
    const value = listing(offset, 4);
    return value === ZIP64_MARK ? zip64Field(extra)(8 * marked++, 8) : value;
  };
  const [size, packedSize, headerOffset] = [extent(24), extent(20), extent(42)];
  const isDeflated = method === DEFLATED;
  return { name, isDeflated, crc: listing(16, 4), size, packedSize, headerOffset };
}

/** Each extra field is an id, a length and that many bytes. */
function zip64Field(extra: Bytes): Fields {
  const fields = fieldsAt(extra, 0);
  let start = 0;
  while (fields(start, 2) !== ZIP64_FIELD) start += 4 + fields(start + 2, 2);
  return fieldsAt(extra, start + 4);
}

/** How far an entry's data lies from the start of its header. Null if this is no header. */
export function headerLength(bytes: Bytes): number | null {
  const header = recordAt(bytes, 0, HEADER);
  return header && HEADER.length + header(26, 2) + header(28, 2);
}
