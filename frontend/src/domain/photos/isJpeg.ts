import type { Bytes } from "../bytes";

const JPEG_START = [0xff, 0xd8, 0xff];

export function isJpeg(bytes: Bytes): boolean {
  return JPEG_START.every((byte, index) => bytes[index] === byte);
}
