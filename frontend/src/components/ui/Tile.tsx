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
        <Text variant="eyebrow" tone="secondary" style={styles.eyebrow}>
          {eyebrow}
        </Text>
        <Icon name={icon} size={18} tone="accent" />
      </View>
      {children}
      {title || detail ? (
        <View>
          {title ? <Text variant="strong">{title}</Text> : null}
          {detail ? (
            <Text variant="caption" tone="secondary">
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
  // The icon moves above an eyebrow that needs the whole width.
  top: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    justifyContent: "space-between",
    gap: space.xs,
  },
  eyebrow: { flexShrink: 1 },
});
