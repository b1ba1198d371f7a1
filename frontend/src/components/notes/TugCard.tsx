import { type ReactNode, useEffect } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg from "react-native-svg";

import { MARK } from "@/constants/mark";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPartnerName } from "@/store/notes/selectors";
import { colors, radii, space, useAccent, withAlpha } from "@/theme";

import { Strand, useEased } from "../ui";
import { Handwriting } from "./Handwriting";
import { useElapsed } from "./useElapsed";
import { useMoment } from "./useMoment";
import { useAnnouncement } from "../ui/useAnnouncement";

interface Props {
  onDone: () => void;
}

const SHOWS_MS = 2600;
const DRAWS_MS = 1000;
/** A little more than the length of the mark's stroke. */
const THREAD_LENGTH = 380;

/** The thread draws itself into a heart, at the top and clear of the count. Taps go through to the screen beneath. */
export function TugCard({ onDone }: Props): ReactNode {
  const t = useTranslate();
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
  const { shape } = useAccent();
  const name = useAppSelector(selectPartnerName);
  const words = t("{name} is thinking of you", { name });
  const [showing] = useMoment(SHOWS_MS, true);
  const opacity = useEased(showing ? 1 : 0, { from: 0, onArrive: () => showing || onDone() });
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.86, 1] });
  const undrawn = (1 - useElapsed(true, DRAWS_MS)) ** 2;

  useAnnouncement(words);
  useEffect(() => haptics.play("tug"), [haptics]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: top + space.sm }]}>
      <Animated.View
        role="status"
        style={[
          styles.card,
          { opacity, transform: [{ scale }], boxShadow: `0 0 64px ${withAlpha(shape, 0.45)}` },
        ]}
      >
        <Svg aria-hidden width={84} height={70} viewBox={`0 0 ${MARK.width} ${MARK.height}`}>
          <Strand
            d={MARK.path}
            strokeWidth={4.4}
            strokeDasharray={[THREAD_LENGTH, THREAD_LENGTH]}
            strokeDashoffset={THREAD_LENGTH * undrawn}
          />
        </Svg>
        <Handwriting numberOfLines={3} maxFontSizeMultiplier={1.2} style={styles.words}>
          {words}
        </Handwriting>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: space.md, pointerEvents: "none" },
  words: { flexShrink: 1 },
  card: {
    minHeight: 116,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.plum,
  },
});
