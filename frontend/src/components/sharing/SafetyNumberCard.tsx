import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { fonts, space } from "@/theme";

import { Card, Text } from "../ui";

interface Props {
  safetyNumber: string;
  nickname: string;
}

export function SafetyNumberCard({ safetyNumber, nickname }: Props): ReactNode {
  const { cloud } = useServices();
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
        {`If ${nickname} sees the same number, our server, the push services and anyone with your shared folder's link can't read your notes. Your keys are kept in each of your ${cloud.name} accounts, so its provider could.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  group: { minWidth: "25%", flexGrow: 1, paddingHorizontal: space.xs, fontFamily: fonts.mono },
});
