import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, useAccent } from "@/theme";
import { firstCharacter } from "@sincewe/protocol/text";

import { Icon, Text } from "../ui";

interface Props {
  /** Null for a place that is still empty. */
  nickname: string | null;
}

export const DISC_SIZE = 72;

export function Disc({ nickname }: Props): ReactNode {
  const { gradient } = useAccent();
  if (nickname === null) {
    return (
      <View style={[styles.disc, styles.empty]}>
        <Icon name="plus" size={24} tone="muted" />
      </View>
    );
  }
  return (
    <LinearGradient colors={gradient} style={styles.disc}>
      {nickname ? (
        <Text variant="display" tone="white" allowFontScaling={false}>
          {firstCharacter(nickname.toUpperCase())}
        </Text>
      ) : (
        <Icon name="heart" size={28} tone="white" filled />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  empty: {
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
});
