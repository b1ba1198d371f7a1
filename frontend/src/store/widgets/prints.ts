import type { Bytes } from "@/domain/bytes";
import { cropAround } from "@/domain/photos/crop";
import { photoFile } from "@/domain/records/photoFile";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { cutsFor } from "@/domain/widget/counterScene";
import type { Look } from "@/domain/widget/look";
import { FILTERS, finishOf } from "@/domain/widget/options";
import { type Cut, type Negative, negativeOf, printName } from "@/domain/widget/prints";
import type { FileStore } from "@/services/FileStore";

import { saving } from "../storage/shelf";
import type { Thunk } from "../types";
import { finishImage } from "./darkroom";

const PRINT_QUALITY = 0.85;

interface PrintRun {
  /** Where the couple's photos are. */
  originals: FileStore;
  /** The prints in the container. It grows as more are written. */
  printed: Set<string>;
}

export async function listPrints(container: FileStore): Promise<Set<string>> {
  const folder = WIDGET_FOLDERS.counterImages;
  return new Set((await container.list(folder)).map((name) => `${folder}/${name}`));
}

/** Writes the prints that a look lacks, and gives the look as it can be shown now. */
export function printLook(look: Look, run: PrintRun): Thunk<Promise<Look>> {
  return async (dispatch) => {
    const cuts = cutsFor(look);
    const isPrinted = ({ key }: Negative): boolean =>
      cuts.every((cut) => cut.blurred || run.printed.has(printName(key, cut)));

    const negatives: Negative[] = [];
    for (const wanted of look.negatives) {
      await dispatch(printNegative(wanted, cuts, run));
      // With no darkroom a new filter has to wait. The last good prints stay, or else plain ones.
      const shown = isPrinted(wanted) ? wanted : standIn(wanted, isPrinted);
      if (shown.key !== wanted.key) await dispatch(printNegative(shown, cuts, run));
      negatives.push(shown);
    }
    return { ...look, negatives };
  };
}

export function printsFor(look: Look): string[] {
  return cutsFor(look).flatMap((cut) => look.negatives.map(({ key }) => printName(key, cut)));
}

function standIn({ photo }: Negative, isPrinted: (negative: Negative) => boolean): Negative {
  const others = Object.keys(FILTERS).map((filter) => negativeOf(photo, filter));
  return others.findLast(isPrinted) ?? negativeOf(photo, "none");
}

function printNegative(negative: Negative, cuts: Cut[], run: PrintRun): Thunk {
  return async (dispatch, _, { widgets, log }) => {
    for (const blurred of [false, true]) {
      const missing = new Map(
        cuts
          .map((cut) => [printName(negative.key, cut), cut] as const)
          .filter(([name, cut]) => cut.blurred === blurred && !run.printed.has(name)),
      );
      if (missing.size === 0) continue;
      // A photo that can't be read leaves its gradient, and must not hold the count back.
      const prints = await dispatch(render(negative, blurred, missing, run.originals)).catch(
        (error) => {
          log.error("A photo couldn't be prepared for the widget", error);
          return [];
        },
      );
      for (const [name, jpeg] of prints) {
        await saving(widgets.files.write(name, jpeg));
        run.printed.add(name);
      }
    }
  };
}

function render(
  { photo, filter }: Negative,
  blurred: boolean,
  cuts: ReadonlyMap<string, Cut>,
  originals: FileStore,
): Thunk<Promise<[name: string, jpeg: Bytes][]>> {
  return async (dispatch, _, { images }) => {
    const uri = await originals.uri(photoFile(photo.id));
    const source =
      uri && (await dispatch(finishImage({ uri, pixels: photo }, finishOf(filter, blurred))));
    const prints: [string, Bytes][] = [];
    if (!source) return prints;
    for (const [name, { pixels }] of cuts) {
      const crop = cropAround(source.pixels, photo.focus, pixels);
      prints.push([
        name,
        await images.render(source.uri, { crop, size: pixels, quality: PRINT_QUALITY }),
      ]);
    }
    return prints;
  };
}
