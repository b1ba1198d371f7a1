import { useEffect, useState } from "react";

import { type Day, formatDay } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectRoot } from "@/store/records/selectors";
import { readSetAsideStartDate } from "@/store/sharing/setAside";

/** The start date of the counter that is set aside, in words. Null if there is none. */
export function useSetAsideDate(): string | null {
  const { setAside } = useAppSelector(selectRoot);
  const locale = useAppSelector(selectLocale);
  const [startDate, setStartDate] = useState<Day | null>(null);
  const { run } = useCommand();

  useEffect(() => {
    run(readSetAsideStartDate(), "Your earlier counter couldn't be read.", setStartDate);
  }, [run, setAside]);

  return startDate && formatDay(startDate, locale);
}
