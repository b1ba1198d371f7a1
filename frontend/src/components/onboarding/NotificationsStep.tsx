import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { occasionAfter } from "@/domain/milestones/nextOccasion";
import { occasionTitle } from "@/domain/milestones/occasions";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectOccasionSource } from "@/store/dates/selectors";
import { selectLocale, selectToday } from "@/store/phone/slice";
import { askForNotifications } from "@/store/phone/thunks";
import { selectPartner } from "@/store/sharing/selectors";
import { space } from "@/theme";

import { Headline, RiseIn } from "../ui";
import { AlertPreview } from "./AlertPreview";
import { StepScreen } from "./StepScreen";

export function NotificationsStep(): ReactNode {
  const t = useTranslate();
  const source = useAppSelector(selectOccasionSource);
  const isShared = useAppSelector(selectPartner) !== null;
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const { busy, run } = useCommand();
  if (!source) return null;

  const next = occasionAfter(source, today).occasion;
  const onPress = (): void =>
    run(askForNotifications(), msg("Notifications weren't turned on. Try again."));

  return (
    <StepScreen step="notifications" action={{ label: t("Turn on notifications"), busy, onPress }}>
      <Headline
        title={t("Never miss a day\nthat matters|large: at most 15 letters a line")}
        message={t("A reminder for 100 days, each month of your first year and every anniversary.")}
      />
      <View style={styles.alerts}>
        <RiseIn order={1}>
          <AlertPreview
            title={occasionTitle(next, locale)}
            message={t("Your next one, on {date}|the next reminder", {
              date: formatDay(next.day, locale, "dayAndMonth"),
            })}
          />
        </RiseIn>
        <RiseIn order={3}>
          <AlertPreview
            title={t("A note from your partner")}
            message={isShared ? t("The moment they send it") : t("Once you share your counter")}
          />
        </RiseIn>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ alerts: { gap: space.sm, marginTop: space.sm } });
