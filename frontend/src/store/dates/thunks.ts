import { calendarFile } from "@/domain/milestones/calendarFile";
import {
  type DateForm,
  dateFormSchema,
  type DateValues,
  dateValuesOf,
} from "@/domain/milestones/dateForm";
import { Problem } from "@/domain/Problem";
import type { Changes } from "@/domain/records/changes";
import { ONLY } from "@/domain/records/model";
import { validated } from "@/domain/validated";
import { msg, translator } from "@/locales";

import { goodMomentCame } from "../events";
import { selectLocale, selectToday } from "../phone/slice";
import {
  selectCounter,
  selectMemberId,
  selectMutedMilestones,
  selectOwnDates,
  selectWidgetConfig,
} from "../records/selectors";
import { saveChanges } from "../records/thunks";
import type { State, Thunk } from "../types";
import { selectOccasionSource, selectCanAddDate, selectHasDate } from "./selectors";

/** Gives the new date's id. */
export function addDate(form: DateForm): Thunk<Promise<string>> {
  return async (dispatch, getState, { clock, random }) => {
    if (!selectCanAddDate(getState()))
      throw new Problem(msg("A second date of your own needs Plus."));
    const id = random.uuid();
    const { showOnWidget, ...fields } = dateValuesOf(validated(dateFormSchema, form));
    const dates = {
      [id]: { ...fields, addedBy: selectMemberId(getState()), createdAt: clock.now() },
    };
    await dispatch(saveChanges({ dates, ...widgetChange(getState(), id, showOnWidget) }));
    dispatch(goodMomentCame());
    return id;
  };
}

/** Saves only what differs from the form as it opened, so a partner's edit meanwhile survives. */
export function editDate(id: string, opened: DateForm, form: DateForm): Thunk<Promise<string>> {
  return async (dispatch, getState) => {
    if (!selectHasDate(getState(), id)) {
      throw new Problem(msg("This date has just been deleted on the other phone."));
    }
    const before = dateValuesOf(opened);
    const changed = Object.entries(dateValuesOf(validated(dateFormSchema, form))).filter(
      ([name, value]) => value !== before[name as keyof DateValues],
    );
    const { showOnWidget, ...fields }: Partial<DateValues> = Object.fromEntries(changed);
    const widget = showOnWidget === undefined ? {} : widgetChange(getState(), id, showOnWidget);
    await dispatch(saveChanges({ dates: { [id]: fields }, ...widget }));
    return id;
  };
}

export function deleteDate(id: string): Thunk {
  return (dispatch, getState) =>
    dispatch(saveChanges({ dates: { [id]: null }, ...widgetChange(getState(), id, false) }));
}

export function switchMilestone(key: string, enabled: boolean): Thunk {
  return saveChanges({ milestones: { [key]: { enabled } } });
}

export function exportCalendar(): Thunk {
  return async (_, getState, { clock, documents }) => {
    const state = getState();
    const source = selectOccasionSource(state);
    const counter = selectCounter(state);
    if (!source || !counter) throw new Error("There is no counter on this phone");
    const locale = selectLocale(state);
    const t = translator(locale);
    const text = calendarFile({
      ...source,
      dates: selectOwnDates(state),
      createdAt: counter.createdAt,
      label: counter.label,
      muted: selectMutedMilestones(state),
      today: selectToday(state),
      now: clock.now(),
      locale,
    });

    const file = await documents.create(
      `${t("SinceWe dates|the name of a calendar file")}.ics`,
      "text/calendar",
    );
    try {
      await file.append(new TextEncoder().encode(text));
    } catch (error) {
      await file.discard();
      throw error;
    }
    await file.share();
  };
}

function widgetChange(state: State, id: string, shown: boolean): Changes {
  if (shown === (selectWidgetConfig(state).displayedDateId === id)) return {};
  return { widget: { [ONLY]: { displayedDateId: shown ? id : null } } };
}
