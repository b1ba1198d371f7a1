import type { ReactNode } from "react";

import { dayAt, formatDay, formatTime } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale, selectTimeZone, selectToday } from "@/store/phone/slice";
import { selectPartnerNotifications } from "@/store/sharing/selectors";

import { Row } from "../ui";

const LABEL = "Their notifications";

export function NotificationsRow(): ReactNode {
  const t = useTranslate();
  const status = useAppSelector(selectPartnerNotifications);
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  if (!status)
    return <Row icon="bell" label={LABEL} detail={t("Not known until they next open SinceWe")} />;

  const day = dayAt(status.knownAt, timeZone);
  const when =
    day === today
      ? `today at ${formatTime(status.knownAt, locale, timeZone)}`
      : formatDay(day, locale, "short");
  return (
    <Row
      icon={status.enabled ? "bell" : "bell-off"}
      label={LABEL}
      value={status.enabled ? t("On") : t("Off")}
      detail={`As of ${when}`}
    />
  );
}
