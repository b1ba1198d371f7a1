import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, sizes, space, useAccent, withAlpha } from "@/theme";

import { Icon } from "./Icon";
import { type OptionProps, useSpokenOption } from "./Options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends OptionProps {
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, selected, locked, onPress, style }: Props): ReactNode {
  const { shape } = useAccent();
  const spoken = useSpokenOption(label, locked);
  return (
    <Touchable
      role="radio"
      aria-label={spoken}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.chip,
        selected && { borderColor: shape, backgroundColor: withAlpha(shape, 0.16) },
        style,
      ]}
    >
      <Text variant="label" tone={selected ? "text" : "secondary"} style={styles.label}>
        {label}
      </Text>
      {locked && <Icon name="lock" size={14} tone="gold" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.input,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
