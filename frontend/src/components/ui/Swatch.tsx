import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "@/theme";

import { LockBadge } from "./LockBadge";
import { type OptionProps, useSpokenOption } from "./Options";
import { Touchable } from "./Touchable";

interface Props extends OptionProps {
  color: string;
}

export function Swatch({ label, color, selected, locked, onPress }: Props): ReactNode {
  const spoken = useSpokenOption(label, locked);
  return (
    <Touchable
      role="radio"
      aria-label={spoken}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.ring, selected && styles.selected]}
    >
      <View style={[styles.color, { backgroundColor: color }]} />
      {locked && <LockBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.target,
    height: sizes.target,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.text },
  color: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.outline },
});
