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
  const partner = useAppSelector(selectPartner);
  const locale = useAppSelector(selectLocale);
  const { run } = useCommand();
  if (!before || !now || !partner) return null;

  const onPress = (): void =>
    run(acknowledgeStartDate(), msg("That couldn't be saved. Try again."));
  return (
    <Banner
      icon="calendar"
      title={t("{name} changed your start date", { name: partner.nickname })}
      message={t("You now count from {newDate}. It was {oldDate}.", {
        newDate: formatDay(now, locale),
        oldDate: formatDay(before, locale),
      })}
      action={{ label: t("Dismiss"), onPress }}
    />
  );
}
