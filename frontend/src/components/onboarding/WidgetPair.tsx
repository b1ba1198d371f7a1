import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { clamp } from "@/domain/clamp";
import { colors, radii, space } from "@/theme";

import { Mark, RiseIn } from "../ui";
import { CounterPreview } from "../widget/CounterPreview";

/** The couple's widget twice, hanging from the two ends of the thread. */
export function WidgetPair(): ReactNode {
  const side = Math.round(clamp(useWindowDimensions().height * 0.175, 100, 148));
  const widget = <CounterPreview size="small" width={side} />;
  return (
    <View aria-hidden style={styles.picture}>
      <Mark size={side} />
      <RiseIn style={[styles.pair, { marginTop: -side * 0.24 }]}>
        <View style={[styles.widget, styles.left]}>{widget}</View>
        <View style={[styles.widget, styles.right]}>{widget}</View>
      </RiseIn>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", marginBottom: space.md },
  pair: { flexDirection: "row", gap: space.xxl },
  widget: { borderRadius: radii.card, boxShadow: `0 8px 28px ${colors.backdrop}` },
  left: { transform: [{ rotate: "-6deg" }] },
  right: { transform: [{ rotate: "6deg" }] },
});
