import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";

import {
  dayCount,
  formatAmount,
  formatYearsMonthsDays,
  splitAtUnits,
  spokenYearsMonthsDays,
  yearsMonthsDays,
} from "@/domain/calendar";
import type { Counter } from "@/domain/records/model";
import { widthInEms } from "@/domain/widget/text/measure";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectToday } from "@/store/phone/slice";
import { fonts } from "@/theme";

import { CJK_BOLD, Text } from "../ui";

export type Counting = Pick<Counter, "startDate" | "countFormat" | "firstDayIsOne">;

interface Props {
  counter: Counting;
  width: number;
}

/** The digits' largest size as a share of the width, and the units' as a share of theirs. */
const DIGIT_SCALE = 0.31;
const UNIT_SCALE = 0.36;

/** The count on one line, as large as it fits, with its units set small. */
export function CountText({ counter, width }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const span = yearsMonthsDays(counter.startDate, today);
  const inDays = counter.countFormat === "days";
  const count = inDays
    ? formatAmount(dayCount(counter, today), "day", locale)
    : formatYearsMonthsDays(span, locale);

  const runs = splitAtUnits(count).map((text, index) => ({
    text,
    scale: index % 2 ? UNIT_SCALE : 1,
  }));
  const ems = runs.reduce(
    (sum, { text, scale }) => sum + widthInEms(text, fonts.number) * scale,
    0,
  );
  const size = width * Math.min(DIGIT_SCALE, 1 / ems);
  // One height for every count, so that changing the format moves nothing else.
  const lineHeight = Math.round(width * DIGIT_SCALE * 1.1);

  return (
    <Text
      variant="number"
      tone="white"
      allowFontScaling={false}
      testID="count"
      role="heading"
      aria-label={inDays ? count : spokenYearsMonthsDays(span, locale)}
      style={{ fontSize: size, lineHeight, height: lineHeight }}
    >
      {runs.map(({ text, scale }, index) =>
        scale === 1 ? (
          text
        ) : (
          <NativeText
            key={index}
            allowFontScaling={false}
            style={{ fontSize: size * scale, letterSpacing: 0, ...CJK_BOLD }}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}
