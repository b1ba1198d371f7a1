import { decode } from "jpeg-js";
import jsQR from "jsqr";

import type { ImageEditor } from "@/services/ImageEditor";

// In pixels. Decoding holds up the screen, so the image is made as small as will do.
export const GLANCE = [250_000];
export const CLOSE_LOOK = [...GLANCE, 1_500_000];

/** The text of the QR code in an image, sought at each size in turn. */
export async function findQrCode(
  images: ImageEditor,
  uri: string,
  areas: readonly number[],
): Promise<string | null> {
  const whole = await images.measure(uri);
  for (const area of areas) {
    const scale = Math.min(1, Math.sqrt(area / (whole.width * whole.height)));
    const size = { width: Math.ceil(whole.width * scale), height: Math.ceil(whole.height * scale) };
    const jpeg = await images.render(uri, { size, quality: 0.9 });
    const { data, width, height } = decode(jpeg, { useTArray: true });
    const code = jsQR(new Uint8ClampedArray(data.buffer), width, height);
    if (code?.data) return code.data;
  }
  return null;
}
