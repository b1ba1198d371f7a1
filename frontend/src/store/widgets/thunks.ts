import type { WidgetConfig } from "@/domain/records/model";
import { buildSnapshot, type Period, periodsAhead } from "@/domain/widget/buildSnapshot";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import type { WidgetSubject } from "@/domain/widget/look";

import { noticeRaised } from "../notices/slice";
import { selectToday } from "../phone/slice";
import { currentShelf, editWidgetConfig } from "../records/thunks";
import type { Thunk } from "../types";
import { writeNewest } from "./containerFiles";
import { listPrints, printLook, printsFor } from "./prints";
import { selectFirstFreeDay, selectWidgetSubject } from "./selectors";
import { printingEnded, selectPrintsAreOwed } from "./slice";

/** Makes the counter widget's files match the records, and reloads it if that changed any. */
export function publishWidgets(): Thunk {
  return (dispatch, getState, { onceMore }) =>
    onceMore("widgets", () => {
      const subject = selectWidgetSubject(getState());
      return dispatch(subject ? publish(subject) : clear()).catch((error: unknown) => {
        // What is owed is tried again after each sync and each return to the app.
        dispatch(printingEnded({ printsAreOwed: true }));
        throw error;
      });
    });
}

export function saveWidget(choices: Partial<WidgetConfig>): Thunk {
  return async (dispatch, getState) => {
    await dispatch(editWidgetConfig(choices));
    await dispatch(publishWidgets());
    const text = selectPrintsAreOwed(getState())
      ? "Your widget is saved. A photo isn't ready yet, and will follow."
      : "Your widget is saved.";
    dispatch(noticeRaised({ tone: "success", text }));
  };
}

function publish(subject: WidgetSubject): Thunk {
  return async (dispatch, getState, { widgets }) => {
    const planned = periodsAhead(subject, selectToday(getState()), selectFirstFreeDay(getState()));
    const run = {
      originals: dispatch(currentShelf()).files,
      printed: await listPrints(widgets.files),
    };
    const printsBefore = run.printed.size;
    const periods: Period[] = [];
    for (const period of planned) {
      periods.push({ ...period, look: await dispatch(printLook(period.look, run)) });
    }

    const changed = await writeNewest(
      widgets.files,
      WIDGET_FOLDERS.snapshots,
      buildSnapshot(periods),
    );
    if (changed || run.printed.size > printsBefore) await widgets.reload();

    const inUse = new Set(periods.flatMap(({ look }) => printsFor(look)));
    const unused = [...run.printed].filter((name) => !inUse.has(name));
    await Promise.all(unused.map((name) => widgets.files.remove(name)));
    const wanted = planned.flatMap(({ look }) => printsFor(look));
    dispatch(printingEnded({ printsAreOwed: wanted.some((name) => !run.printed.has(name)) }));
  };
}

function clear(): Thunk {
  return async (_, __, { widgets }) => {
    if ((await widgets.files.list(WIDGET_FOLDERS.counter)).length === 0) return;
    await widgets.files.remove(WIDGET_FOLDERS.counter);
    await widgets.reload();
  };
}
