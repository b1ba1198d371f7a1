import type { ReactNode } from "react";

import { dayCount, formatAmount, formatYearsMonthsDays, yearsMonthsDays } from "@/domain/calendar";
import type { Counter } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectToday } from "@/store/phone/slice";

import { Text } from "../ui";

export type Counting = Pick<Counter, "startDate" | "countFormat" | "firstDayIsOne">;

interface Props {
  counter: Counting;
  width: number;
}

export function CountText({ counter }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const count =
    counter.countFormat === "ymd"
      ? formatYearsMonthsDays(yearsMonthsDays(counter.startDate, today))
      : formatAmount(dayCount(counter, today), "day", locale);
  return (
    <Text testID="count" variant="number" tone="white">
      {count}
    </Text>
  );
}
