import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, space, useAccent, withAlpha } from "@/theme";

import { Card, Icon, IconDisc, type IconName, Text } from "../ui";

interface Props {
  spoken: string;
  icon: IconName;
  /** Takes the place of the icon. */
  picture?: ReactNode;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

/** One line of today's news, under the featured card. */
export function TodayCard({ spoken, icon, picture, caption, onPress, children }: Props): ReactNode {
  const borderColor = withAlpha(useAccent().shape, 0.45);
  return (
    <Card aria-label={spoken} onPress={onPress} style={[styles.card, { borderColor }]}>
      {picture ? (
        <View style={styles.picture}>{picture}</View>
      ) : (
        <IconDisc icon={icon} size={sizes.target} />
      )}
      <View style={styles.words}>
        <Text variant="caption" tone="accent" numberOfLines={2}>
          {caption}
        </Text>
        {children}
      </View>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: space.md },
  picture: {
    width: 56,
    height: 56,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
  words: { flex: 1 },
});
