import sharp, { type Sharp } from "sharp";

import type { Bytes } from "@/domain/bytes";
import type { ImageEditor } from "@/services/ImageEditor";

/** In Node, every image's address is a `data:` URI. */
export function toDataUri(bytes: Bytes): string {
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString("base64")}`;
}

function fromDataUri(uri: string): Buffer {
  return Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");
}

/** A JPEG of one colour. */
export function plainPhoto(background = "teal", width = 800, height = 600): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

const upright = (uri: string): Sharp => sharp(fromDataUri(uri), { autoOrient: true });

export const sharpImageEditor: ImageEditor = {
  measure: async (uri) => (await upright(uri).metadata()).autoOrient,
  async render(uri, { crop, size, quality }) {
    const image = upright(uri);
    if (crop) {
      const { floor } = Math;
      const { x, y, width, height } = crop;
      image.extract({ left: floor(x), top: floor(y), width: floor(width), height: floor(height) });
    }
    image
      .resize({ ...size, fit: "fill" })
      .flatten({ background: "white" })
      .jpeg({ quality: Math.round(quality * 100) });
    return new Uint8Array(await image.toBuffer());
  },
  renderBase64: async (uri, rendering) =>
    Buffer.from(await sharpImageEditor.render(uri, rendering)).toString("base64"),
};
