import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsQuiet } from "@/store/dates/selectors";
import { openPhoneSettings } from "@/store/phone/openPhoneSettings";
import { selectNotificationPermission } from "@/store/phone/slice";
import { askForNotifications } from "@/store/phone/thunks";

/** Says why no reminder can ring, when the phone is the reason. */
export function NotificationsBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { busy, run } = useCommand();
  const permission = useAppSelector(selectNotificationPermission);
  const quiet = useAppSelector(selectIsQuiet);
  if (permission === "granted" || quiet) return null;

  return permission === "denied" ? (
    <Banner
      kind="warning"
      icon="bell-off"
      title="Notifications are off"
      message="Allow them in your phone's settings to be reminded of your days."
      action={{ label: "Open settings", onPress: () => dispatch(openPhoneSettings()) }}
    />
  ) : (
    <Banner
      icon="bell"
      title="Never miss a day"
      message="SinceWe can remind you when a milestone comes."
      action={{
        label: "Turn on reminders",
        busy,
        onPress: () => run(askForNotifications(), "Reminders weren't turned on. Try again."),
      }}
    />
  );
}
