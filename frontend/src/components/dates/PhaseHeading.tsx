import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, ThreadLine } from "@/components/ui";
import type { Phase } from "@/domain/milestones/timeline";
import { space } from "@/theme";

interface Props {
  phase: Phase;
}

const TITLES: Record<Phase, string> = {
  today: "Today",
  ahead: "Coming up",
  since: "Counting up",
  over: "Past",
};

export function PhaseHeading({ phase }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <ThreadLine />
      <Text
        role="heading"
        variant="eyebrow"
        tone={phase === "today" ? "gold" : "secondary"}
        style={styles.title}
      >
        {TITLES[phase]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  title: { paddingTop: space.xxl, paddingBottom: space.xs },
});
