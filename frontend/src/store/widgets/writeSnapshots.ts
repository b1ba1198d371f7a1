import { jsonToBytes } from "@/domain/bytes";
import type { WidgetConfig } from "@/domain/records/model";
import {
  SNAPSHOT_FOLDERS,
  WIDGET_FOLDERS,
  WIDGET_FORMAT,
  type WidgetFile,
} from "@/domain/widget/container";
import { buildSnapshot, type Period } from "@/domain/widget/counter/buildSnapshot";
import { lookFor } from "@/domain/widget/counter/look";
import { COUNTING_KINDS } from "@/domain/widget/kinds";

import { timeSlice } from "../timeSlice";
import type { Thunk } from "../types";
import { readWidgetFile, writeNewest } from "./containerFiles";

/** Holds all that the newest snapshots were built from. */
export const INPUTS_FILE = `${WIDGET_FOLDERS.counter}/inputs.json`;

/** Builds and writes both snapshots, unless they were built from the same inputs. True if one changed. */
export function writeSnapshots(
  periods: readonly Period[],
  config: WidgetConfig,
): Thunk<Promise<boolean>> {
  return async (dispatch, _, { widgets: { files }, device }) => {
    if (await dispatch(areBuiltFrom(periods, config))) return false;

    // Removed first and written last, so that it never vouches for a snapshot that was cut short.
    await files.remove(INPUTS_FILE);
    const pause = timeSlice();
    let changed = false;
    for (const kind of COUNTING_KINDS) {
      const worn = periods.map((period) => ({
        ...period,
        look: lookFor(kind, period.look, config),
      }));
      if (await writeNewest(files, SNAPSHOT_FOLDERS[kind], await buildSnapshot(worn, pause)))
        changed = true;
    }
    await files.write(INPUTS_FILE, jsonToBytes(inputsOf(periods, config, device.appVersion)));
    return changed;
  };
}

/** Whether the newest snapshots were built from just these. */
export function areBuiltFrom(
  periods: readonly Period[],
  config: WidgetConfig,
): Thunk<Promise<boolean>> {
  return async (_, __, { widgets, device }) => {
    const stored = await readWidgetFile(widgets.files, INPUTS_FILE);
    return JSON.stringify(stored) === JSON.stringify(inputsOf(periods, config, device.appVersion));
  };
}

/** Photos go by their images' names, since a photo's record holds the key that seals it. */
function inputsOf(
  periods: readonly Period[],
  config: WidgetConfig,
  appVersion: string,
): WidgetFile & Record<string, unknown> {
  const named = periods.map(({ look, ...period }) => ({
    ...period,
    look: { ...look, photos: look.photos.map(({ key }) => key) },
  }));
  return { format: WIDGET_FORMAT, appVersion, config, periods: named };
}
