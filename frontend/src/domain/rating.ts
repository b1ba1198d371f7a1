import { type Day, daysBetween } from "./calendar";

interface RatingMoment {
  today: Day;
  firstUsedOn: Day;
  lastAskedOn: Day | null;
  isMilestoneDay: boolean;
  isPaywallOpen: boolean;
  isQuiet: boolean;
}

const DAYS_BEFORE_FIRST_ASK = 3;
const DAYS_BETWEEN_ASKS = 180;

export function mayAskForRating(moment: RatingMoment): boolean {
  const { today, firstUsedOn, lastAskedOn } = moment;
  if (moment.isMilestoneDay || moment.isPaywallOpen || moment.isQuiet) return false;
  return lastAskedOn
    ? daysBetween(lastAskedOn, today) >= DAYS_BETWEEN_ASKS
    : daysBetween(firstUsedOn, today) >= DAYS_BEFORE_FIRST_ASK;
}
