import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Card, type CardProps } from "./Card";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Text } from "./Text";

interface Props extends CardProps {
  eyebrow: string;
  icon: IconName;
  detail?: string;
  onPress: () => void;
}

/** A small card that fills its place in a row and opens a screen. */
export function Tile({ eyebrow, icon, title, detail, style, children, ...rest }: Props): ReactNode {
  return (
    <Card style={[styles.tile, style]} {...rest}>
      <View style={styles.top}>
        <Text
          variant="eyebrow"
          tone="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.85}
          style={styles.eyebrow}
        >
          {eyebrow}
        </Text>
        <Icon name={icon} size={18} tone="accent" />
      </View>
      {children}
      {title || detail ? (
        <View>
          {title ? (
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 132, justifyContent: "space-between", overflow: "hidden" },
  top: { flexDirection: "row", justifyContent: "space-between", gap: space.xs },
  eyebrow: { flexShrink: 1 },
});
