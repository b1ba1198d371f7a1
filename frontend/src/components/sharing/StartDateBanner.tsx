import type { ReactNode } from "react";

import { formatDay } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter } from "@/store/records/selectors";
import { selectPartner, selectReplacedStartDate } from "@/store/sharing/selectors";
import { acknowledgeStartDate } from "@/store/sharing/startDate";

import { Banner } from "../ui";

export function StartDateBanner(): ReactNode {
  const t = useTranslate();
  const before = useAppSelector(selectReplacedStartDate);
  const now = useAppSelector((state) => selectCounter(state)?.startDate);
  const nickname = useAppSelector((state) => selectPartner(state)?.nickname);
  const locale = useAppSelector(selectLocale);
  const { run } = useCommand();
  if (!before || !now) return null;

  const onPress = (): void =>
    run(acknowledgeStartDate(), msg("That couldn't be saved. Try again."));
  return (
    <Banner
      icon="calendar"
      title={`${nickname} changed your start date`}
      message={`You now count from ${formatDay(now, locale)}. It was ${formatDay(before, locale)}.`}
      action={{ label: t("Dismiss"), onPress }}
    />
  );
}
