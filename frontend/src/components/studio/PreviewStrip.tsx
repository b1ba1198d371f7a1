import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { CounterPreview } from "@/components/widget/CounterPreview";
import { LockScreenPreview } from "@/components/widget/LockScreenPreview";
import { HOME_SIZES, WIDGET_SIZES } from "@/domain/widget/scene";
import { colors, radii, space } from "@/theme";

import type { Place } from "./guideSteps";

interface Props {
  place: Place;
}

const WIDGET_HEIGHT = 136;

export function PreviewStrip({ place }: Props): ReactNode {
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
      {HOME_SIZES.map((size) => {
        const { width, height } = WIDGET_SIZES[size];
        return <CounterPreview key={size} size={size} width={(width * WIDGET_HEIGHT) / height} />;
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
  strip: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.lg },
});
