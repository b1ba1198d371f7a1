import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectIsQuiet } from "@/store/dates/selectors";
import { openPhoneSettings } from "@/store/phone/openPhoneSettings";
import { selectNotificationPermission } from "@/store/phone/slice";
import { askForNotifications } from "@/store/phone/thunks";

/** Says why no reminder can ring, when the phone is the reason. */
export function NotificationsBanner(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { busy, run } = useCommand();
  const permission = useAppSelector(selectNotificationPermission);
  const quiet = useAppSelector(selectIsQuiet);
  if (permission === "granted" || quiet) return null;

  return permission === "denied" ? (
    <Banner
      kind="warning"
      icon="bell-off"
      title={t("Notifications are off")}
      message={t("Allow them in your phone's settings to be reminded of your days.")}
      action={{ label: t("Open settings"), onPress: () => dispatch(openPhoneSettings()) }}
    />
  ) : (
    <Banner
      icon="bell"
      title={t("Never miss a day")}
      message={t("SinceWe can remind you when a milestone comes.")}
      action={{
        label: t("Turn on reminders"),
        busy,
        onPress: () => run(askForNotifications(), msg("Reminders weren't turned on. Try again.")),
      }}
    />
  );
}
