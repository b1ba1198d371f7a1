import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Icon, IconDisc, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectYearsTogether } from "@/store/cards/selectors";
import { space } from "@/theme";

export function OurYearCard(): ReactNode {
  const t = useTranslate();
  const years = useAppSelector(selectYearsTogether);

  return (
    <Card onPress={() => router.navigate("/our-year")} style={styles.card}>
      <IconDisc icon="sparkle" size={44} />
      <View style={styles.words}>
        <Text variant="strong">{t("Our Year")}</Text>
        <Text variant="detail" tone="secondary">
          {years === 0
            ? t("Your first year, so far")
            : t("Look back on year {year, number}|their 1st, 2nd or 3rd year together", {
                year: years,
              })}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: space.md },
  words: { flex: 1 },
});
