import sharp from "sharp";

import { samplePicture } from "../../dev/samples/pictures";
import { plainPhoto } from "../../dev/testing/images";

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A JPEG for the photo library: a sample picture by its number, or one plain colour. */
export async function photo(
  look: number | string = 0,
  width?: number,
  height?: number,
): Promise<Upload> {
  const buffer =
    typeof look === "string"
      ? await plainPhoto(look, width, height)
      : await sharp(Buffer.from(samplePicture(look).svg))
          .resize(width, height)
          .jpeg({ quality: 92 })
          .toBuffer();
  return { name: `photo-${look}.jpg`, mimeType: "image/jpeg", buffer };
}
