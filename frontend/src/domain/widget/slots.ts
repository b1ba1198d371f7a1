import type { Face, Layer, Slots, Template } from "./scene";

const SLOT = /\{(\w+)\}/g;

/** One pass, so that braces in what a person wrote stay as they are. */
export function fillSlots(template: Template, slots: Slots): string {
  return template.replace(SLOT, (_, name: string) => slots[name] ?? "");
}

export function visibleLayers({ scene, slots }: Face): Layer[] {
  return scene.layers.filter(({ when }) => when === undefined || slots[when]);
}

export function imageNames(face: Face): string[] {
  const photos = visibleLayers(face).filter((layer) => layer.kind === "photo");
  return [...new Set(photos.map(({ image }) => fillSlots(image, face.slots)))];
}
