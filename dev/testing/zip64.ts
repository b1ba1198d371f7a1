import { crc32 } from "node:zlib";

import type { Bytes } from "@/domain/bytes";

type Field = [width: 2 | 4 | 8, value: number];

const VERSION: Field = [2, 45];
const ELSEWHERE: Field = [4, 0xffffffff];

function record(...fields: Field[]): Buffer {
  return Buffer.concat(
    fields.map(([width, value]) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigUInt64LE(BigInt(value));
      return bytes.subarray(0, width);
    }),
  );
}

/** A zip with every size, offset and count in its 64-bit form, as streaming tools write one. */
export function zip64(entries: Record<string, Bytes>): Buffer {
  let [files, directory] = [Buffer.alloc(0), Buffer.alloc(0)];
  for (const [path, bytes] of Object.entries(entries)) {
    const name = Buffer.from(path);
    const extra = record([2, 1], [2, 24], [8, bytes.length], [8, bytes.length], [8, files.length]);
    const facts = Buffer.concat([
      record(VERSION, [8, 0], [4, crc32(bytes)], ELSEWHERE, ELSEWHERE),
      record([2, name.length], [2, extra.length]),
    ]);
    const listing = [record([4, 0x02014b50], VERSION), facts, record([2, 0], [8, 0], ELSEWHERE)];
    directory = Buffer.concat([directory, ...listing, name, extra]);
    files = Buffer.concat([files, record([4, 0x04034b50]), facts, name, extra, bytes]);
  }
  const count: Field = [8, Object.keys(entries).length];
  return Buffer.concat([
    files,
    directory,
    record([4, 0x06064b50], [8, 44], VERSION, VERSION, [8, 0]),
    record(count, count, [8, directory.length], [8, files.length]),
    record([4, 0x07064b50], [4, 0], [8, files.length + directory.length], [4, 1]),
    record([4, 0x06054b50], [4, 0], ELSEWHERE, ELSEWHERE, ELSEWHERE, [2, 0]),
  ]);
}
