import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { fonts, space } from "@/theme";

import { Group, Row, Text } from "../ui";

interface Props {
  safetyNumber: string;
  nickname: string;
}

export function SafetyNumberCard({ safetyNumber, nickname }: Props): ReactNode {
  const t = useTranslate();
  const { cloud } = useServices();
  const groups = safetyNumber.match(/\d{5}/g) ?? [];
  const spoken = groups.map((group) => [...group].join(" ")).join(", ");
  return (
    <Group title={t("Safety number")}>
      <View style={styles.number}>
        <View
          accessible
          role="img"
          aria-label={t("Safety number: {digits}", { digits: spoken })}
          style={styles.groups}
        >
          {groups.map((group, place) => (
            <Text key={place} center style={styles.group}>
              {group}
            </Text>
          ))}
        </View>
        <Text variant="detail" tone="secondary" center>
          {t("If {name} sees the same number, nobody came between your phones.", {
            name: nickname,
          })}
        </Text>
      </View>
      <Row
        icon="shield"
        label={t("Who can't read your notes")}
        detail={t("Our server, the push services, and anyone with your shared folder's link.")}
      />
      <Row
        icon="cloud"
        label={t("Who could|read your notes")}
        detail={t(
          "Your two {cloud} accounts keep the keys, so their provider could, as could anyone signed in to one.|could read your notes",
          { cloud: cloud.name },
        )}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  number: { gap: space.md, padding: space.lg },
  groups: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  group: { minWidth: "25%", flexGrow: 1, paddingHorizontal: space.xs, fontFamily: fonts.mono },
});
