import { counterScene } from "./counterScene";
import { slotsByDay } from "./counterSlots";
import type { FontName } from "../fonts";
import { type Look, photosOn } from "./look";
import type { Day } from "../../calendar";
import { cropAround } from "../../photos/crop";
import type { Picture, Pictures } from "../images/picture";
import { type WidgetImage, imageNamed, type FilteredPhoto, imageName } from "../images/widgetImage";
import { box, line } from "../layers";
import { effectsOf } from "../options";
import type { Face, WidgetSize } from "../scene";
import { imageNames, slotNames } from "../slots";
import { withFits } from "../text/fitSlots";
import { sizeForDigits } from "../text/measure";

/** The widget that saving this look would give. `uris` are those of the day's photos, in order. */
export function previewOf(
  look: Look,
  day: Day,
  size: WidgetSize,
  uris: readonly (string | null | undefined)[],
): { face: Face; pictures: Pictures } {
  const scene = counterScene(look, size);
  const [slots = {}] = Array.from(
    slotsByDay(look, slotNames(scene), day, 1),
    ([, values]) => values,
  );
  const face = { scene, slots: withFits([scene], slots) };
  const wantedImages = imageNames(face).map(imageNamed);
  const pictures = photosOn(look, day).flatMap((filtered, index) => {
    const uri = uris[index];
    return uri
      ? wantedImages.map(
          (image) => [imageName(filtered.key, image), livePicture(uri, filtered, image)] as const,
        )
      : [];
  });
  return { face, pictures: Object.fromEntries(pictures) };
}

export function livePicture(
  uri: string,
  { photo, filter }: Omit<FilteredPhoto, "key">,
  image: WidgetImage,
): Picture {
  const crop = cropAround(photo, photo.focus, image.pixels);
  return { uri, original: { size: photo, crop, effects: effectsOf(filter, image.blurred) } };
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
