import type { Bytes } from "@/domain/bytes";
import { cropAround } from "@/domain/photos/crop";
import { photoFile } from "@/domain/records/photoFile";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { imagesFor } from "@/domain/widget/counter/counterScene";
import type { Look } from "@/domain/widget/counter/look";
import {
  type WidgetImage,
  type FilteredPhoto,
  filteredPhotoOf,
  imageName,
} from "@/domain/widget/images/widgetImage";
import { FILTERS, effectsOf } from "@/domain/widget/options";
import type { FileStore } from "@/services/FileStore";

import { saving } from "../storage/CounterStorage";
import type { Thunk } from "../types";
import { applyEffects } from "./applyEffects";

const JPEG_QUALITY = 0.85;

interface ImageFolders {
  /** Where the couple's photos are. */
  originals: FileStore;
  /** The images in the container. It grows as more are written. */
  written: Set<string>;
}

export async function listImages(container: FileStore): Promise<Set<string>> {
  const folder = WIDGET_FOLDERS.counterImages;
  return new Set((await container.list(folder)).map((name) => `${folder}/${name}`));
}

/** Writes the images that a look lacks, and gives the look as it can be shown now. */
export function writeImages(look: Look, run: ImageFolders): Thunk<Promise<Look>> {
  return async (dispatch) => {
    const wantedImages = imagesFor(look);
    const isWritten = ({ key }: FilteredPhoto): boolean =>
      wantedImages.every((image) => image.blurred || run.written.has(imageName(key, image)));

    const photos: FilteredPhoto[] = [];
    for (const wanted of look.photos) {
      await dispatch(writeImagesOf(wanted, wantedImages, run));
      // Off screen, a new filter has to wait. The last good images stay, or else unfiltered ones.
      const shown = isWritten(wanted) ? wanted : fallbackFor(wanted, isWritten);
      if (shown.key !== wanted.key) await dispatch(writeImagesOf(shown, wantedImages, run));
      photos.push(shown);
    }
    return { ...look, photos };
  };
}

export function imageNamesFor(look: Look): string[] {
  return imagesFor(look).flatMap((image) => look.photos.map(({ key }) => imageName(key, image)));
}

function fallbackFor(
  { photo }: FilteredPhoto,
  isWritten: (filtered: FilteredPhoto) => boolean,
): FilteredPhoto {
  const others = Object.keys(FILTERS).map((filter) => filteredPhotoOf(photo, filter));
  return others.findLast(isWritten) ?? filteredPhotoOf(photo, "none");
}

function writeImagesOf(
  filtered: FilteredPhoto,
  wantedImages: WidgetImage[],
  run: ImageFolders,
): Thunk {
  return async (dispatch, _, { widgets, log }) => {
    for (const blurred of [false, true]) {
      const missing = new Map(
        wantedImages
          .map((image) => [imageName(filtered.key, image), image] as const)
          .filter(([name, image]) => image.blurred === blurred && !run.written.has(name)),
      );
      if (missing.size === 0) continue;
      // A photo that can't be read leaves its gradient, and must not hold the count back.
      const jpegs = await dispatch(render(filtered, blurred, missing, run.originals)).catch(
        (error) => {
          log.error("A photo couldn't be prepared for the widget", error);
          return [];
        },
      );
      for (const [name, jpeg] of jpegs) {
        await saving(widgets.files.write(name, jpeg));
        run.written.add(name);
      }
    }
  };
}

function render(
  { photo, filter }: FilteredPhoto,
  blurred: boolean,
  wantedImages: ReadonlyMap<string, WidgetImage>,
  originals: FileStore,
): Thunk<Promise<[name: string, jpeg: Bytes][]>> {
  return async (dispatch, _, { images }) => {
    const uri = await originals.uri(photoFile(photo.id));
    const source =
      uri && (await dispatch(applyEffects({ uri, pixels: photo }, effectsOf(filter, blurred))));
    const jpegs: [string, Bytes][] = [];
    if (!source) return jpegs;
    for (const [name, { pixels }] of wantedImages) {
      const crop = cropAround(source.pixels, photo.focus, pixels);
      jpegs.push([
        name,
        await images.render(source.uri, { crop, size: pixels, quality: JPEG_QUALITY }),
      ]);
    }
    return jpegs;
  };
}
