import { yearsMonthsDays } from "@/domain/calendar";
import type { CardRecord } from "@/domain/records/model";

import { selectToday } from "../phone/slice";
import { selectCards, selectCounter } from "../records/selectors";
import type { State } from "../types";

/** Whole years only. */
export function selectYearsTogether(state: State): number {
  const counter = selectCounter(state);
  return counter ? yearsMonthsDays(counter.startDate, selectToday(state)).years : 0;
}

/** The card that was last saved or shared for a milestone. */
export function selectKeptCard(state: State, milestoneKey: string): CardRecord | undefined {
  return selectCards(state).findLast((card) => card.milestoneKey === milestoneKey);
}
