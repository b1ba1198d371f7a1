import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text, ThreadProgress } from "@/components/ui";
import { formatAmount, formatDay } from "@/domain/calendar";
import { milestoneTitle } from "@/domain/milestones/builtIn";
import { useAppSelector } from "@/hooks/useStore";
import { selectCelebrations, selectStretch } from "@/store/dates/selectors";
import { selectLocale } from "@/store/phone/slice";
import { space } from "@/theme";

import { CelebrationCard } from "./CelebrationCard";

const MOST_CELEBRATIONS = 3;

/** The way to the next milestone, which gives way to a celebration on the day. */
export function NextMilestoneCard(): ReactNode {
  const locale = useAppSelector(selectLocale);
  const stretch = useAppSelector(selectStretch);
  const celebrations = useAppSelector(selectCelebrations);
  if (!stretch) return null;

  const { previous, next, daysLeft, progress } = stretch;
  const when = daysLeft === 0 ? "today" : `in ${formatAmount(daysLeft, "day", locale)}`;

  return (
    <View style={styles.cards}>
      {celebrations.slice(0, MOST_CELEBRATIONS).map((occasion) => (
        <CelebrationCard key={occasion.key} occasion={occasion} />
      ))}
      {!celebrations.some(({ key }) => key === next.key) && (
        <Card onPress={() => router.navigate("/dates")} style={styles.card}>
          <Text variant="strong">{`Next: ${milestoneTitle(next, locale)}, ${when}`}</Text>
          <ThreadProgress progress={progress} />
          <View style={styles.ends}>
            <Text variant="caption" tone="muted">
              {previous ? milestoneTitle(previous, locale) : "The start"}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatDay(next.day, locale, "withWeekday")}
            </Text>
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.lg },
  card: { gap: space.xs },
  ends: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.sm },
});
