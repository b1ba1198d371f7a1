import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, ThreadLine } from "@/components/ui";
import type { TextProps } from "@/components/ui/Text";
import type { Phase } from "@/domain/milestones/timeline";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { space } from "@/theme";

interface Props {
  /** A part of the list, or a year of Our story. */
  of: Phase | number;
}

const TITLES: Record<Phase, Message> = {
  today: msg("Today"),
  ahead: msg("Coming up|heading over the days ahead"),
  since: msg("Counting up|heading over dates that count the days since"),
  over: msg("Our story"),
};

const LOOKS: Partial<Record<Phase, TextProps>> = {
  today: { tone: "gold" },
  over: { variant: "display", tone: "text" },
};

export function TimelineHeading({ of }: Props): ReactNode {
  const t = useTranslate();
  const heading =
    typeof of === "number"
      ? { children: of, style: styles.year }
      : { children: t(TITLES[of]), ...LOOKS[of] };
  return (
    <View style={styles.row}>
      <ThreadLine />
      <Text role="heading" variant="eyebrow" tone="secondary" style={styles.title} {...heading} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  title: { flexShrink: 1, paddingTop: space.xxl, paddingBottom: space.xs },
  year: { paddingTop: space.md },
});
