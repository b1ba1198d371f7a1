import type { Day } from "../calendar";
import { counterScene } from "./counterScene";
import { slotValues } from "./counterSlots";
import { sizeForDigits } from "./fitText";
import type { FontName } from "./fonts";
import { box, line } from "./layers";
import { type Look, negativesOn } from "./look";
import { finishOf } from "./options";
import type { Picture, Pictures } from "./picture";
import { type Cut, cutOf, type Negative, printName } from "./prints";
import type { Face, WidgetSize } from "./scene";
import { imageNames, slotNames } from "./slots";
import { cropAround } from "../photos/crop";

/** The widget that saving this look would give. `uris` are those of the day's photos, in order. */
export function previewOf(
  look: Look,
  day: Day,
  size: WidgetSize,
  uris: readonly (string | null | undefined)[],
): { face: Face; pictures: Pictures } {
  const scene = counterScene(look, size);
  const names = slotNames(scene);
  const values = slotValues(look, names, day, 1).flatMap((row) => row.values);
  const face = {
    scene,
    slots: Object.fromEntries(names.map((name, at) => [name, values[at] ?? ""])),
  };
  const cuts = imageNames(face).map(cutOf);
  const pictures = negativesOn(look, day).flatMap((negative, index) => {
    const uri = uris[index];
    return uri
      ? cuts.map((cut) => [printName(negative.key, cut), uncutPicture(uri, negative, cut)] as const)
      : [];
  });
  return { face, pictures: Object.fromEntries(pictures) };
}

export function uncutPicture(
  uri: string,
  { photo, filter }: Omit<Negative, "key">,
  cut: Cut,
): Picture {
  const crop = cropAround(photo, photo.focus, cut.pixels);
  return { uri, uncut: { size: photo, crop, finish: finishOf(filter, cut.blurred) } };
}

export function fontSample(font: FontName): Face {
  const digits = line("365", box(6, 15, 52, 20), {
    font,
    size: sizeForDigits(font, 20),
    align: "center",
  });
  return {
    scene: { width: 64, height: 50, layers: [digits], label: "365", route: "/" },
    slots: {},
  };
}
