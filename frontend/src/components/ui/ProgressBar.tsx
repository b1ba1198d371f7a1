import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, useAccent } from "@/theme";

interface Props {
  /** Spoken only. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const accent = useAccent();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: accent.shape }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track, overflow: "hidden" },
  done: { flex: 1, borderRadius: radii.pill },
});
