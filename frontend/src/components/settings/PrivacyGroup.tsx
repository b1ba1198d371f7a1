import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { setAppLock } from "@/store/lock/thunks";
import { selectPreferences } from "@/store/records/selectors";
import { editPreferences } from "@/store/records/thunks";

import { Group, SwitchRow } from "../ui";

const FAILURE = msg("Couldn't change that setting. Try again.");

export function PrivacyGroup(): ReactNode {
  const t = useTranslate();
  const { appLock, hideNoteText } = useAppSelector(selectPreferences);
  const { run } = useCommand();
  return (
    <Group title={t("Privacy")}>
      <SwitchRow
        icon="eye-off"
        label={t("Hide note text")}
        detail={t("On the widget and in notifications")}
        value={hideNoteText}
        onChange={(hidden) => run(editPreferences({ hideNoteText: hidden }), FAILURE)}
      />
      <SwitchRow
        icon="lock"
        label={t("Lock the app")}
        detail={t("With your face, finger or passcode. Widgets stay in view.")}
        value={appLock}
        onChange={(locked) => run(setAppLock(locked), FAILURE)}
      />
    </Group>
  );
}
