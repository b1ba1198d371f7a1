import type { ReactNode } from "react";

import { dayAt, formatDay, formatTime } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale, selectTimeZone, selectToday } from "@/store/phone/slice";
import { selectPartnerNotifications } from "@/store/sharing/selectors";

import { Row } from "../ui";

export function NotificationsRow(): ReactNode {
  const t = useTranslate();
  const status = useAppSelector(selectPartnerNotifications);
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const label = t("Their notifications|the partner's");
  if (!status)
    return <Row icon="bell" label={label} detail={t("Not known until they next open SinceWe")} />;

  const day = dayAt(status.knownAt, timeZone);
  const asOf =
    day === today
      ? t("As of today at {time}", { time: formatTime(status.knownAt, locale, timeZone) })
      : t("As of {date}", { date: formatDay(day, locale, "short") });
  return (
    <Row
      icon={status.enabled ? "bell" : "bell-off"}
      label={label}
      value={status.enabled ? t("On|notifications") : t("Off|notifications")}
      detail={asOf}
    />
  );
}
