import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { setAppLock } from "@/store/lock/thunks";
import { selectPreferences } from "@/store/records/selectors";
import { editPreferences } from "@/store/records/thunks";

import { Group, SwitchRow } from "../ui";

const FAILURE = "Couldn't change that setting. Try again.";

export function PrivacyGroup(): ReactNode {
  const { appLock, hideNoteText } = useAppSelector(selectPreferences);
  const { run } = useCommand();
  return (
    <Group title="Privacy">
      <SwitchRow
        icon="eye-off"
        label="Hide note text"
        detail="On the widget and in notifications"
        value={hideNoteText}
        onChange={(hidden) => run(editPreferences({ hideNoteText: hidden }), FAILURE)}
      />
      <SwitchRow
        icon="lock"
        label="Lock the app"
        detail="With your face, finger or passcode. Widgets stay in view."
        value={appLock}
        onChange={(locked) => run(setAppLock(locked), FAILURE)}
      />
    </Group>
  );
}
