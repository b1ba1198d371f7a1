import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { cardRoute } from "@/domain/milestones/cardRoute";
import { anniversaryYear, type Occasion } from "@/domain/milestones/occasions";
import { occasionGreeting, occasionHeadline } from "@/domain/milestones/words";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { fonts, space, useAccent } from "@/theme";

import { Button, Text } from "../ui";

interface Props {
  occasion: Occasion;
  label: string;
}

/** The foot of Home's featured card, on a day worth marking. */
export function Celebration({ occasion, label }: Props): ReactNode {
  const t = useTranslate();
  const { gradient } = useAccent();
  const locale = useAppSelector(selectLocale);
  const year = anniversaryYear(occasion);
  const buttonStyle = [styles.button, year !== null && styles.oneOfTwo];

  return (
    <LinearGradient role="group" aria-label={t("Today")} colors={gradient} style={styles.band}>
      <View style={styles.words}>
        <Text variant="eyebrow" tone="white">
          {t(occasionGreeting(occasion))}
        </Text>
        <Text role="heading" variant="heading" tone="white" style={styles.headline}>
          {occasionHeadline(occasion, label, locale)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t("Open your card")}
          variant="overPhoto"
          compact
          onPress={() => router.navigate(cardRoute(occasion))}
          style={buttonStyle}
        />
        {year !== null && (
          <Button
            label={t("Open Our Year")}
            variant="overPhoto"
            compact
            onPress={() => router.navigate(`/our-year?year=${year}`)}
            style={buttonStyle}
          />
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
  },
  // The words take the spare width of a shared line; the buttons fill a line of their own.
  words: { flexGrow: 100, flexShrink: 1, paddingLeft: space.sm },
  headline: { fontFamily: fonts.number, fontSize: 18 },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  oneOfTwo: { paddingHorizontal: space.xs },
});
