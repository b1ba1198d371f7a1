import { base64 } from "@scure/base";

import { createImageEditor } from "@/adapters/imageEditor";
import type { Bytes } from "@/domain/bytes";
import type { ViewCapture } from "@/services/ViewCapture";

import { bytesAt } from "../phone/files";

const takeBytes = (uri: string): Promise<Bytes> =>
  bytesAt(uri).finally(() => URL.revokeObjectURL(uri));

export const imageEditor = createImageEditor(
  { takeBytes, takeBase64: async (uri) => base64.encode(await takeBytes(uri)) },
  (edits, size) => edits.extent({ ...size, backgroundColor: "white" }),
);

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
