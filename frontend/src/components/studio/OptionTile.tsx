import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LockBadge, Text, Touchable } from "@/components/ui";
import { type OptionProps, useSpokenOption } from "@/components/ui/Options";
import { colors, radii, space, useAccent } from "@/theme";

interface Props extends OptionProps {
  /** A sample of the option. */
  children: ReactNode;
}

const RING = 2;

export function OptionTile({ label, selected, locked, onPress, children }: Props): ReactNode {
  const { shape } = useAccent();
  const spoken = useSpokenOption(label, locked);
  return (
    <Touchable
      role="radio"
      aria-label={spoken}
      aria-checked={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <View aria-hidden style={[styles.ring, selected && { borderColor: shape }]}>
        <View style={styles.sample}>{children}</View>
        {locked && <LockBadge />}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3} tone={selected ? "text" : "secondary"}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: space.xs },
  ring: { padding: RING, borderWidth: RING, borderRadius: radii.group, borderColor: "transparent" },
  sample: {
    overflow: "hidden",
    borderRadius: radii.group - 2 * RING,
    backgroundColor: colors.input,
  },
});
