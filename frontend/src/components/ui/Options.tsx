import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

interface Props {
  /** Spoken only. */
  label: string;
  /** One line that scrolls from edge to edge, in place of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

/** What a chip and a swatch have in common. */
export interface OptionProps {
  label: string;
  selected: boolean;
  /** Shows a lock. The press still arrives, to open the paywall. */
  locked?: boolean;
  onPress: () => void;
}

export function useSpokenOption(label: string, locked = false): string {
  const t = useTranslate();
  return locked ? t("{option}, needs Plus", { option: label }) : label;
}

/** Holds chips or swatches, of which one is chosen. */
export function Options({ label, scroll, children }: Props): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, scroll ? styles.line : styles.wrap]}
    >
      {children}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  wrap: { flexWrap: "wrap" },
  line: { paddingHorizontal: space.gutter },
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
});
