import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { fonts, space } from "@/theme";

import { Card, Text } from "../ui";

interface Props {
  safetyNumber: string;
  nickname: string;
}

export function SafetyNumberCard({ safetyNumber, nickname }: Props): ReactNode {
  const groups = safetyNumber.match(/\d{5}/g) ?? [];
  const spoken = groups.map((group) => [...group].join(" ")).join(", ");
  return (
    <Card eyebrow="Safety number">
      <View accessible role="img" aria-label={`Safety number: ${spoken}`} style={styles.groups}>
        {groups.map((group, place) => (
          <Text key={place} center style={styles.group}>
            {group}
          </Text>
        ))}
      </View>
      <Text variant="detail" tone="muted">
        If {nickname} sees the same number, only the two of you can read what you share.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  group: { minWidth: "25%", flexGrow: 1, paddingHorizontal: space.xs, fontFamily: fonts.mono },
});
