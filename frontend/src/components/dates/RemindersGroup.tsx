import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Field, Group, LinkRow, SwitchRow } from "@/components/ui";
import type { Preferences } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { exportCalendar } from "@/store/dates/thunks";
import { selectPreferences } from "@/store/records/selectors";
import { editPreferences } from "@/store/records/thunks";
import { space } from "@/theme";

import { NotificationsBanner } from "./NotificationsBanner";

export function RemindersGroup(): ReactNode {
  const t = useTranslate();
  const { TimePicker } = useServices().pickers;
  const { reminderMinute, quiet } = useAppSelector(selectPreferences);
  const [saving, exporting] = [useCommand(), useCommand()];
  // The picker must not spring back to the old time while the new one is being stored.
  const [picked, setPicked] = useState<number | null>(null);

  function save(fields: Partial<Preferences>): void {
    setPicked(fields.reminderMinute ?? null);
    saving.run(editPreferences(fields), msg("That setting wasn't saved. Try again."));
  }

  return (
    <>
      <Group title={t("Reminders")}>
        {/* An iPhone's wheels unfold beneath the field, and need the group's whole width. */}
        <View style={styles.time}>
          <Field label={t("Time|of day")}>
            <TimePicker
              label={t("Reminder time")}
              minuteOfDay={(saving.busy ? picked : null) ?? reminderMinute}
              onChange={(minute) => save({ reminderMinute: minute })}
            />
          </Field>
        </View>
        <SwitchRow
          icon="bell-off"
          label={t("Keep it quiet")}
          detail={t("No reminders or celebrations, just for you. Notes still arrive.")}
          value={quiet}
          onChange={(on) => save({ quiet: on })}
        />
        <LinkRow
          icon="calendar"
          label={t("Export to a calendar")}
          busy={exporting.busy}
          onPress={() =>
            exporting.run(exportCalendar(), msg("Your dates weren't exported. Try again."))
          }
        />
      </Group>
      <NotificationsBanner />
    </>
  );
}

const styles = StyleSheet.create({ time: { padding: space.lg } });
