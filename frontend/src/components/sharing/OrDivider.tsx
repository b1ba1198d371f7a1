import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { colors, space } from "@/theme";

import { Text } from "../ui";

export function OrDivider(): ReactNode {
  const t = useTranslate();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="label" tone="muted">
        {t("or|between two cards: invite, or join")}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
});
