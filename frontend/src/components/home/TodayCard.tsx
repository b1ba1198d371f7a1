import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, useAccent, withAlpha } from "@/theme";

import { Card, Icon, Text } from "../ui";

interface Props {
  spoken: string;
  picture: ReactNode;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

/** One line of today's news, under the featured card. */
export function TodayCard({ spoken, picture, caption, onPress, children }: Props): ReactNode {
  const borderColor = withAlpha(useAccent().shape, 0.45);
  return (
    <Card aria-label={spoken} onPress={onPress} style={[styles.card, { borderColor }]}>
      {picture}
      <View style={styles.words}>
        <Text variant="caption" tone="accent" numberOfLines={1}>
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
  words: { flex: 1 },
});
