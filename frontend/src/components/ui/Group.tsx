import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, space } from "@/theme";

import { Text } from "./Text";

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Group({ title, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="eyebrow" tone="secondary" style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <View style={styles.box}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.aside}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  box: {
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  // Each row draws the hairline above it; this tucks the first one out of sight.
  rows: { marginTop: -1 },
});
