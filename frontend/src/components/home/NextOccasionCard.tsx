import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { occasionTitle } from "@/domain/milestones/occasions";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectNextOccasion } from "@/store/dates/selectors";
import { selectLocale } from "@/store/phone/slice";
import { space } from "@/theme";

import { Card, Text, ThreadProgress } from "../ui";

export function NextOccasionCard(): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const next = useAppSelector(selectNextOccasion);
  if (!next) return null;

  const { previous, occasion, daysLeft: days, progress } = next;
  const title = occasionTitle(occasion, locale);
  const line =
    days === 0
      ? t("Next: {title}, today", { title })
      : t("Next: {title}, {days, plural, one {in # day} other {in # days}}", { title, days });

  return (
    <Card onPress={() => router.navigate("/dates")} style={styles.card}>
      <Text variant="strong">{line}</Text>
      <ThreadProgress progress={progress} />
      <View style={styles.ends}>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.previous}>
          {previous ? occasionTitle(previous, locale) : t("The start|of the relationship")}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDay(occasion.day, locale, "withWeekday")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  ends: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  previous: { flexGrow: 1, flexBasis: 64 },
});
