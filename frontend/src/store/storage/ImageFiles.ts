import type { Bytes } from "@/domain/bytes";
import { DamagedData } from "@/domain/envelope";
import { fitsFile, type ImageRef } from "@/domain/sync/image";
import type { Cipher } from "@/services/Cipher";

import type { CounterStorage } from "./CounterStorage";
import { memoize } from "../memoize";
import { digestOf } from "../sealing";

/** One counter's images, each checked against its digest on the way in and on the way out. */
export class ImageFiles {
  static of = memoize((storage: CounterStorage, cipher: Cipher) => new ImageFiles(storage, cipher));

  /** By file name. */
  private present = new Set<string>();
  /** These stay on the phone until a whole copy has been fetched. */
  private readonly damaged = new Set<string>();

  private constructor(
    private readonly storage: CounterStorage,
    private readonly cipher: Cipher,
  ) {}

  /** Null if the file is missing or damaged. */
  async read(image: ImageRef): Promise<Bytes | null> {
    const bytes = await this.storage.files.read(image.file);
    if (bytes && (await this.matches(image, bytes))) return bytes;
    if (bytes) this.damaged.add(image.file);
    else this.present.delete(image.file);
    return null;
  }

  async write(image: ImageRef, bytes: Bytes): Promise<void> {
    if (!(await this.matches(image, bytes)))
      throw new DamagedData("The image is not what it claims to be");
    await this.storage.files.write(image.file, bytes);
    this.damaged.delete(image.file);
  }

  /** Those that are missing or known to be damaged. Folders are listed only if one seems to be missing. */
  async lacking(images: readonly ImageRef[]): Promise<ImageRef[]> {
    const unseen = images.filter(({ file }) => !this.present.has(file));
    const present = new Set(
      images.map(({ file }) => file).filter((file) => this.present.has(file)),
    );
    for (const folder of new Set(unseen.map(({ file }) => file.slice(0, file.indexOf("/"))))) {
      for (const name of await this.storage.files.list(folder)) present.add(`${folder}/${name}`);
    }
    this.present = present;
    return images.filter(({ file }) => !present.has(file) || this.damaged.has(file));
  }

  private async matches(image: ImageRef, bytes: Bytes): Promise<boolean> {
    return (
      (!image.digest || image.digest === (await digestOf(this.cipher, bytes))) &&
      fitsFile(image, bytes)
    );
  }
}
