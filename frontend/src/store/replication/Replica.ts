import type { Bytes } from "@/domain/bytes";
import type { ImageRef } from "@/domain/sync/image";

/** A part of the data that every holder of the same rows cuts, names and digests alike. */
export interface Chunk {
  /** Chunks are fetched from the last name to the first, so newer ones should sort later. */
  name: string;
  digest: string;
  /** Those that its rows name. */
  images: readonly ImageRef[];
  /** Null if it can't be offered. */
  read(): Promise<Bytes | null>;
}

/** What a phone can offer to a space. */
export interface Source {
  chunks(): Promise<Chunk[]>;
  /** Null if the file is missing or damaged. */
  readImage(image: ImageRef): Promise<Bytes | null>;
}

/** All that replication knows of the data. Merging is safe to repeat, in any order. */
export interface Replica extends Source {
  /** `isOwn` for a chunk that one of this person's phones wrote. Throws `DamagedData`. */
  merge(name: string, bytes: Bytes, isOwn: boolean): Promise<void>;
  /** Whether some rows are lost, so that chunks which were merged before are worth another look. */
  isDamaged(): Promise<boolean>;
  missingImages(): Promise<ImageRef[]>;
  /** Throws `DamagedData` if the bytes are not the image's. */
  writeImage(image: ImageRef, bytes: Bytes): Promise<void>;
}

export function imagesOf(chunks: readonly Pick<Chunk, "images">[]): ImageRef[] {
  return chunks.flatMap(({ images }) => images);
}
