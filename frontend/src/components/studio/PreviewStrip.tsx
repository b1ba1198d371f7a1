import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { CounterPreview } from "@/components/widget/CounterPreview";
import { LockScreenPreview } from "@/components/widget/LockScreenPreview";
import { WIDGET_SIZES } from "@/domain/widget/scene";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { colors, radii, space } from "@/theme";

import type { Place } from "./guideSteps";

interface Props {
  place: Place;
}

const WIDGET_HEIGHT = 136;
const SHOWN = [
  { name: msg("Counter|name of a widget"), kind: "counter", size: "small" },
  { name: msg("Countdown|name of a widget"), kind: "countdown", size: "small" },
  { name: msg("Counter, medium|a widget and its size"), kind: "counter", size: "medium" },
  { name: msg("Counter, large|a widget and its size"), kind: "counter", size: "large" },
] as const;

export function PreviewStrip({ place }: Props): ReactNode {
  const t = useTranslate();
  if (place !== "home") {
    return (
      <View style={[styles.screen, place === "standBy" && styles.night]}>
        {place === "lock" ? <LockScreenPreview /> : <CounterPreview size="standBy" />}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    >
      {SHOWN.map(({ name, ...widget }) => {
        const { width, height } = WIDGET_SIZES[widget.size];
        return (
          <View key={name.id} style={styles.widget}>
            <CounterPreview {...widget} width={(width * WIDGET_HEIGHT) / height} />
            <Text variant="caption" tone="secondary">
              {t(name)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    paddingVertical: space.lg,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  night: { backgroundColor: colors.black },
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  strip: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  widget: { alignItems: "center", gap: space.sm },
});
