import { base64 } from "@scure/base";

import { createImageEditor } from "@/adapters/imageEditor";
import type { Bytes } from "@/domain/bytes";
import type { ImageEditor, Rendering } from "@/services/ImageEditor";
import type { ViewCapture } from "@/services/ViewCapture";

import { bytesAt } from "../phone/files";

const takeBytes = (uri: string): Promise<Bytes> =>
  bytesAt(uri).finally(() => URL.revokeObjectURL(uri));

const realEditor = createImageEditor(
  { takeBytes, takeBase64: async (uri) => base64.encode(await takeBytes(uri)) },
  (edits, size) => edits.extent({ ...size, backgroundColor: "white" }),
);

export const imageEditor: ImageEditor = {
  ...realEditor,
  async render(uri, rendering) {
    const file = await (await fetch(uri)).blob();
    // A picked file names its type, and a stored one doesn't.
    const isThumbnail = !rendering.crop && !file.type.startsWith("image/");
    return isThumbnail ? resize(file, rendering) : realEditor.render(uri, rendering);
  },
};

/** Off the JavaScript thread, as on a phone. The library's web half holds that thread for 200 ms a photo. */
async function resize(file: Blob, { size, quality }: Rendering): Promise<Bytes> {
  const bitmap = await createImageBitmap(file, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: "high",
  });
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext("bitmaprenderer")!.transferFromImageBitmap(bitmap);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** The real adapter, loaded on first use because its browser half is large. */
export const viewCapture: ViewCapture = {
  async capture(view, pixels) {
    const element = view as unknown as HTMLElement;
    const images = [...element.querySelectorAll("image")];
    const [real] = await Promise.all([import("@/adapters/viewCapture"), ...images.map(inline)]);
    // A capture copies the whole page first, and each SVG in it takes long to copy.
    for (const svg of document.querySelectorAll("svg")) {
      svg.toggleAttribute("data-html2canvas-ignore", !element.contains(svg));
    }
    return real.viewCapture.capture(view, pixels);
  },
};

/** A browser captures an SVG as a picture of its own, which can load nothing but `data:` URIs. */
async function inline({ href }: SVGImageElement): Promise<void> {
  if (href.baseVal.startsWith("data:")) return;
  href.baseVal = `data:image/jpeg;base64,${base64.encode(await bytesAt(href.baseVal))}`;
}
