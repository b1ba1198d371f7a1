import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectIsQuiet } from "@/store/dates/selectors";
import { selectActiveDates } from "@/store/plus/selectors";
import { selectOwnDates } from "@/store/records/selectors";
import { editPreferences } from "@/store/records/thunks";
import { space } from "@/theme";

import { NotificationsBanner } from "./NotificationsBanner";
import { OurYearCard } from "./OurYearCard";

export function TimelineHeader(): ReactNode {
  const t = useTranslate();
  const { run } = useCommand();
  const quiet = useAppSelector(selectIsQuiet);
  const somePaused = useAppSelector(
    (state) => selectOwnDates(state).length > selectActiveDates(state).length,
  );
  const resume = (): void =>
    run(editPreferences({ quiet: false }), msg("Reminders weren't resumed. Try again."));

  return (
    <View style={styles.header}>
      <NotificationsBanner />
      {quiet && (
        <Banner
          icon="bell-off"
          title={t("Reminders are quiet")}
          action={{ label: t("Resume reminders"), onPress: resume }}
        />
      )}
      {somePaused && (
        <Banner
          icon="lock"
          title={t("One date stays active without Plus")}
          message={t("The others are saved. Tap a paused date to make it the active one.")}
        />
      )}
      <OurYearCard />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingTop: space.sm } });
