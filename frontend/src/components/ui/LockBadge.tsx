import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, space } from "@/theme";

import { Icon } from "./Icon";

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Marks the top right corner of something that needs Plus. */
export function LockBadge({ style }: Props): ReactNode {
  return (
    <View style={[styles.badge, style]}>
      <Icon name="lock" size={12} tone="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
  },
});
