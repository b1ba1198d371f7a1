import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAIN_APP_ICON } from "@/constants/appIcons";
import { colors, radii, space } from "@/theme";

import { Card, Mark, Text } from "../ui";

interface Props {
  title: string;
  message: string;
}

const ICON_SIDE = 40;

/** Looks like a notification, to show what allowing them brings. */
export function AlertPreview({ title, message }: Props): ReactNode {
  return (
    <Card style={styles.alert}>
      <LinearGradient colors={MAIN_APP_ICON.ground} style={styles.icon}>
        <Mark size={ICON_SIDE * 1.1} color={MAIN_APP_ICON.thread} />
      </LinearGradient>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="secondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    backgroundColor: colors.raised,
  },
  icon: {
    width: ICON_SIDE,
    height: ICON_SIDE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    overflow: "hidden",
  },
  words: { flex: 1 },
});
