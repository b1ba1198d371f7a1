import { type ReactElement, useSyncExternalStore } from "react";

import { type Day, dayAt, EARLIEST_DAY, instantAt, isDay, plusDays } from "@/domain/calendar";

import { LINKS, skewClocks } from "./couple";
import { useSystemState } from "./useSystemState";
import { wallTime } from "../browser/wallTime";
import { lengthOf, type Span } from "../phone/moments";

const STEPS: Record<string, Span> = {
  "+1 hour": { hours: 1 },
  "+1 day": { days: 1 },
  "+1 week": { days: 7 },
  "+30 days": { days: 30 },
  "+1 year": { days: 365 },
};
const NINE_O_CLOCK = 9 * 60;

export function ClockBar(): ReactElement {
  const { clockSkew, timeZone } = useSystemState(LINKS[0]);
  const today = useSyncExternalStore(wallTime.subscribe, () =>
    dayAt(wallTime.now() + clockSkew, timeZone),
  );
  const goToMorningOf = (day: Day): void => {
    if (!isDay(day) || day < EARLIEST_DAY) return;
    void skewClocks(instantAt(day, NINE_O_CLOCK, timeZone) - wallTime.now());
  };

  return (
    <footer className="bar">
      <span className="eyebrow">Both clocks</span>
      <input
        key={today}
        type="date"
        aria-label="Today"
        defaultValue={today}
        onBlur={({ target }) => target.value !== today && goToMorningOf(target.value)}
        onKeyDown={({ key, currentTarget }) => key === "Enter" && currentTarget.blur()}
      />
      <div className="segments">
        {Object.entries(STEPS).map(([label, span]) => (
          <button key={label} onClick={() => void skewClocks(clockSkew + lengthOf(span))}>
            {label}
          </button>
        ))}
      </div>
      <button onClick={() => goToMorningOf(plusDays(today, 1))}>Skip to tomorrow, 09:00</button>
      <button disabled={clockSkew === 0} onClick={() => void skewClocks(0)}>
        Return to now
      </button>
    </footer>
  );
}
