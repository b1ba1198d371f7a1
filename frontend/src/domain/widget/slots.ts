import type { Face, Layer, Scene, Slots, Template } from "./scene";

const SLOT = /\{(\w+)\}/g;

/** One pass, so that braces in what a person wrote stay as they are. */
export function fillSlots(template: Template, slots: Slots): string {
  return template.replace(SLOT, (_, name: string) => slots[name] ?? "");
}

/** Every slot that a scene reads, apart from its texts' fits. */
export function slotNames({ label, layers }: Scene): string[] {
  const templates = layers.flatMap((layer) => [
    layer.when && `{${layer.when}}`,
    layer.kind === "text" && layer.text,
    layer.kind === "photo" && layer.image,
    layer.kind === "path" && layer.progress && `{${layer.progress}}`,
  ]);
  return slotsIn([label, ...templates].join());
}

export function slotsIn(template: Template): string[] {
  return [...new Set(template.match(SLOT))].map((mention) => mention.slice(1, -1));
}

export function visibleLayers({ scene, slots }: Face): Layer[] {
  return scene.layers.filter(({ when }) => when === undefined || slots[when]);
}

export function imageNames(face: Face): string[] {
  const photos = visibleLayers(face).filter((layer) => layer.kind === "photo");
  return [...new Set(photos.map(({ image }) => fillSlots(image, face.slots)))];
}
