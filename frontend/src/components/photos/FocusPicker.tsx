import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { clamp } from "@/domain/clamp";
import type { Point } from "@/domain/geometry";
import { WIDGET_SIZES } from "@/domain/widget/scene";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { colors, radii, sizes, space, withAlpha } from "@/theme";

import { Icon, Text } from "../ui";
import { CoverImage, type Framing } from "./CoverImage";

interface Props {
  /** Undefined while the file is being looked up. */
  uri: string | undefined;
  photo: Framing;
  /** Called when the finger lifts. */
  onChange: (focus: Point) => void;
  onUnreadable?: () => void;
}

const NUDGES = [
  { name: "up", label: msg("Move up"), x: 0, y: -0.1 },
  { name: "down", label: msg("Move down"), x: 0, y: 0.1 },
  { name: "left", label: msg("Move left"), x: -0.1, y: 0 },
  { name: "right", label: msg("Move right"), x: 0.1, y: 0 },
];

const CROPS = [WIDGET_SIZES.small, WIDGET_SIZES.medium].map(({ width, height }) => width / height);

const inside = (x: number, y: number): Point => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });

export function FocusPicker({ uri, photo, onChange, onUnreadable }: Props): ReactNode {
  const t = useTranslate();
  const window = useWindowDimensions();
  const [focus, setFocus] = useState(photo.focus);
  const scale = Math.min(
    (window.width - space.gutter * 2) / photo.width,
    (window.height * 0.3) / photo.height,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];

  function settleOn(point: Point): void {
    setFocus(point);
    onChange(point);
  }

  function nudge({ nativeEvent }: AccessibilityActionEvent): void {
    const by = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (by) settleOn(inside(focus.x + by.x, focus.y + by.y));
  }

  const under = ({ x, y }: Point): Point => inside(x / width, y / height);
  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(space.xs)
      .onUpdate((finger) => setFocus(under(finger)))
      .onEnd((finger) => settleOn(under(finger))),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd((finger) => settleOn(under(finger))),
  );

  return (
    <GestureHandlerRootView style={styles.picker}>
      <GestureDetector gesture={touch}>
        <View
          accessible
          role="img"
          aria-label={t(
            "Focus point, {across, number, percent} across and {down, number, percent} down",
            { across: focus.x, down: focus.y },
          )}
          accessibilityActions={NUDGES.map(({ name, label }) => ({ name, label: t(label) }))}
          onAccessibilityAction={nudge}
          style={[styles.photo, { width, height }]}
        >
          {uri ? <CoverImage uri={uri} photo={photo} onError={onUnreadable} /> : null}
          <View style={[styles.ring, { left: focus.x * width, top: focus.y * height }]}>
            <Icon name="heart" size={16} tone="white" filled />
          </View>
        </View>
      </GestureDetector>
      <Text variant="detail" tone="secondary" center>
        {t("Tap your faces to keep them in view.")}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t("Its crop on a small and a medium widget")}
        style={styles.crops}
      >
        {CROPS.map((aspectRatio) => (
          <View key={aspectRatio} style={[styles.crop, { flex: aspectRatio, aspectRatio }]}>
            {uri ? <CoverImage uri={uri} photo={{ ...photo, focus }} /> : null}
          </View>
        ))}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  photo: { alignSelf: "center", borderRadius: radii.group, overflow: "hidden" },
  ring: {
    position: "absolute",
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: withAlpha(colors.ground, 0.35),
    pointerEvents: "none",
  },
  crops: { flexDirection: "row", alignItems: "center", gap: space.md },
  crop: { borderRadius: radii.group, backgroundColor: colors.raised, overflow: "hidden" },
});
