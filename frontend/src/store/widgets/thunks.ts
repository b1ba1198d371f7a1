import type { WidgetConfig } from "@/domain/records/model";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { type Period, periodsAhead } from "@/domain/widget/counter/buildSnapshot";
import type { WidgetSubject } from "@/domain/widget/counter/look";
import { msg } from "@/locales";

import { showNotice } from "../notices/thunks";
import { selectToday } from "../phone/slice";
import { currentStorage, editWidgetConfig } from "../records/thunks";
import type { Thunk } from "../types";
import { selectFirstFreeDay, selectWidgetSubject } from "./selectors";
import { publishingEnded, selectImagesArePending } from "./slice";
import { listImages, writeImages, imageNamesFor } from "./writeImages";
import { areBuiltFrom, writeSnapshots } from "./writeSnapshots";

/** Makes the Counter's and the Countdown's files match the records, and reloads if that changed any. */
export function publishWidgets(): Thunk {
  return (dispatch, getState, { coalesce }) =>
    coalesce("widgets", () => {
      const subject = selectWidgetSubject(getState());
      return dispatch(subject ? publish(subject) : clear()).catch((error: unknown) => {
        // What is missing is tried again as each image arrives, and on each return to the app.
        dispatch(publishingEnded({ imagesArePending: true }));
        throw error;
      });
    });
}

export function saveWidget(choices: Partial<WidgetConfig>): Thunk {
  return async (dispatch, getState) => {
    await dispatch(editWidgetConfig(choices));
    await dispatch(publishWidgets());
    const text = selectImagesArePending(getState())
      ? msg("Your widget is saved. A photo isn't ready yet, and will follow.")
      : msg("Your widget is saved.");
    dispatch(showNotice("success", text));
  };
}

function publish(subject: WidgetSubject): Thunk {
  return async (dispatch, getState, { widgets, lifecycle }) => {
    const planned = periodsAhead(subject, selectToday(getState()), selectFirstFreeDay(getState()));
    const wanted = planned.flatMap(({ look }) => imageNamesFor(look));
    const written = await listImages(widgets.files);
    const lacksImages = (): boolean => wanted.some((name) => !written.has(name));
    if (lacksImages() || !(await dispatch(areBuiltFrom(planned, subject.config)))) {
      // People leave straight after a change to look at the widget, which suspends the app.
      await lifecycle.finishInBackground(() => dispatch(write(planned, subject.config, written)));
    }
    dispatch(publishingEnded({ imagesArePending: lacksImages() }));
  };
}

/** Adds each image that it writes to `written`. */
function write(planned: readonly Period[], config: WidgetConfig, written: Set<string>): Thunk {
  return async (dispatch, _, { widgets }) => {
    const run = { originals: dispatch(currentStorage()).files, written };
    const imagesBefore = written.size;
    const periods: Period[] = [];
    for (const period of planned) {
      periods.push({ ...period, look: await dispatch(writeImages(period.look, run)) });
    }

    const changed = await dispatch(writeSnapshots(periods, config));
    if (changed || written.size > imagesBefore) await widgets.reload();

    const inUse = new Set(periods.flatMap(({ look }) => imageNamesFor(look)));
    const unused = [...written].filter((name) => !inUse.has(name));
    await Promise.all(unused.map((name) => widgets.files.remove(name)));
  };
}

function clear(): Thunk {
  return async (_, __, { widgets }) => {
    if ((await widgets.files.list(WIDGET_FOLDERS.counter)).length === 0) return;
    await widgets.files.remove(WIDGET_FOLDERS.counter);
    await widgets.reload();
  };
}
