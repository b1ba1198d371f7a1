import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Text } from "@/components/ui";
import { cardRoute } from "@/domain/milestones/cardRoute";
import { anniversaryYear, type Occasion } from "@/domain/milestones/occasions";
import { reminderWords } from "@/domain/reminders/words";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter } from "@/store/records/selectors";
import { space, useAccent, withAlpha } from "@/theme";

import { Confetti } from "./Confetti";

interface Props {
  occasion: Occasion;
}

export function CelebrationCard({ occasion }: Props): ReactNode {
  const { shape } = useAccent();
  const label = useAppSelector((state) => selectCounter(state)?.label ?? "");
  const { title, body } = reminderWords(occasion, 0, label, useAppSelector(selectLocale));
  const year = anniversaryYear(occasion);

  return (
    <Card aria-label="Today" style={[styles.card, { borderColor: withAlpha(shape, 0.4) }]}>
      <LinearGradient
        colors={[withAlpha(shape, 0.26), withAlpha(shape, 0.03)]}
        style={StyleSheet.absoluteFill}
      />
      <Confetti />
      <View style={styles.words}>
        <Text variant="eyebrow" tone="gold" center>
          Today
        </Text>
        <Text role="heading" variant="display" center>
          {title}
        </Text>
        <Text variant="detail" tone="secondary" center>
          {body}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Open your card"
          icon="sparkle"
          onPress={() => router.navigate(cardRoute(occasion))}
        />
        {year !== null && (
          <Button
            label="Open Our Year"
            variant="quiet"
            onPress={() => router.navigate(`/our-year?year=${year}`)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, paddingTop: space.xl, overflow: "hidden" },
  words: { gap: space.xs, paddingHorizontal: space.md },
  buttons: { gap: space.sm },
});
