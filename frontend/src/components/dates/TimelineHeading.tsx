import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, ThreadLine } from "@/components/ui";
import type { TextProps } from "@/components/ui/Text";
import type { Phase } from "@/domain/milestones/timeline";
import { space } from "@/theme";

interface Props {
  /** A part of the list, or a year of Our story. */
  of: Phase | number;
}

const HEADINGS: Record<Phase, TextProps> = {
  today: { children: "Today", tone: "gold" },
  ahead: { children: "Coming up" },
  since: { children: "Counting up" },
  over: { children: "Our story", variant: "display", tone: "text" },
};

export function TimelineHeading({ of }: Props): ReactNode {
  const heading = typeof of === "number" ? { children: of, style: styles.year } : HEADINGS[of];
  return (
    <View style={styles.row}>
      <ThreadLine />
      <Text role="heading" variant="eyebrow" tone="secondary" style={styles.title} {...heading} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  title: { paddingTop: space.xxl, paddingBottom: space.xs },
  year: { paddingTop: space.md },
});
