import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { labelText } from "@/domain/label";
import { widthInEms } from "@/domain/widget/text/measure";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { colors, radii, space, typography, withAlpha } from "@/theme";

import { Text, ThreadFrame } from "../ui";
import { type Counting, CountText } from "./CountText";
import { sinceLine } from "./sinceLine";

interface Props {
  counter: Counting & { label: string };
  /** With none, it fills the height that it is given. */
  minHeight?: number;
  /** Its thread rises into the mark. */
  marked?: boolean;
  /** Fills the card. */
  picture: ReactNode;
  /** Sits beside the start date. */
  aside?: ReactNode;
  /** Runs along the card's foot, under the picture. */
  footer?: ReactNode;
  /** Controls along the card's top. */
  children: ReactNode;
}

const NO_BREAK_SPACE = "\u00A0";

/** Dark enough under the words for a white photo, and eased so that it has no edge. */
const SHADE = {
  colors: [
    withAlpha(colors.shade, 0),
    withAlpha(colors.shade, 0.06),
    withAlpha(colors.shade, 0.3),
    withAlpha(colors.shade, 0.6),
    withAlpha(colors.shade, 0.72),
    withAlpha(colors.shade, 0.84),
  ],
  locations: [0, 0.06, 0.16, 0.28, 0.64, 1],
} as const;

export function CounterCard({
  counter,
  minHeight,
  marked,
  picture,
  aside,
  footer,
  children,
}: Props): ReactNode {
  const locale = useAppSelector(selectLocale);
  const { width } = useWindowDimensions();
  const start = formatDay(counter.startDate, locale, "short").replaceAll(" ", NO_BREAK_SPACE);
  const since = sinceLine(counter.label, start, locale);
  // The line may break only at a space, so a long date sends `aside` to the next line.
  const { fontFamily, fontSize } = typography.label;
  const flexBasis =
    Math.max(...since.split(" ").map((run) => widthInEms(run, fontFamily))) * fontSize;
  return (
    <ThreadFrame
      marked={marked}
      style={[styles.frame, !minHeight && styles.fill, !marked && styles.roomForEnds]}
    >
      <View style={[styles.card, { minHeight }]}>
        <View style={styles.face}>
          {picture}
          <View style={styles.top}>{children}</View>
          <LinearGradient {...SHADE} style={styles.words}>
            <Text variant="strong" tone="white">
              {labelText(counter.label, locale)}
            </Text>
            <CountText counter={counter} width={width - (space.gutter + space.xl) * 2} />
            <View style={styles.foot}>
              <Text variant="label" style={[styles.start, { flexBasis }]}>
                {since}
              </Text>
              {aside}
            </View>
          </LinearGradient>
        </View>
        {footer}
      </View>
    </ThreadFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: space.xs },
  roomForEnds: { marginTop: space.md },
  fill: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.plum,
    overflow: "hidden",
  },
  face: { flexGrow: 1, justifyContent: "space-between" },
  // The shade begins unseen, so on a short card it can slide up behind these controls.
  top: {
    zIndex: 1,
    marginBottom: -40,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    padding: space.md,
    paddingBottom: 0,
  },
  words: { paddingHorizontal: space.xl, paddingTop: 64, paddingBottom: space.lg },
  start: { flexGrow: 1 },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
});
