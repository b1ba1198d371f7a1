import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, space } from "@/theme";

import { Text } from "../ui";

export function OrDivider(): ReactNode {
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="label" tone="muted">
        or
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
});
