import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, space } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface CardProps extends Pick<ViewProps, "style" | "children" | "aria-label" | "testID"> {
  eyebrow?: string;
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ eyebrow, title, onPress, style, children, ...rest }: CardProps): ReactNode {
  const surface = {
    ...rest,
    style: [styles.card, style],
    children: (
      <>
        {eyebrow || title ? (
          <View style={styles.heading}>
            {eyebrow ? (
              <Text variant="eyebrow" tone="secondary">
                {eyebrow}
              </Text>
            ) : null}
            {title ? <Text variant="heading">{title}</Text> : null}
          </View>
        ) : null}
        {children}
      </>
    ),
  };
  return onPress ? (
    <Touchable onPress={onPress} {...surface} />
  ) : (
    <View role="group" {...surface} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  heading: { gap: space.xs },
});
