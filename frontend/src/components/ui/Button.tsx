import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, sizes, space, useAccent, withAlpha } from "@/theme";

import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, useTone } from "./useTone";

export type ButtonVariant = "filled" | "quiet" | "plain" | "destructive" | "overPhoto";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

/** Something to do, offered by a banner or an empty state. */
export type Action = Pick<ButtonProps, "label" | "onPress" | "icon" | "busy">;

const TONES: Record<ButtonVariant, Tone> = {
  filled: "white",
  quiet: "text",
  plain: "accent",
  destructive: "danger",
  overPhoto: "white",
};

export function Button({
  label,
  variant = "filled",
  icon,
  busy = false,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const accent = useAccent();
  const tone = TONES[variant];
  const ink = useTone(tone);
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      faded={disabled}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {variant === "filled" && (
        <LinearGradient colors={accent.gradient} style={StyleSheet.absoluteFill} />
      )}
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={compact ? "label" : "strong"} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: sizes.control / 2,
    overflow: "hidden",
  },
  filled: {},
  quiet: { backgroundColor: withAlpha(colors.white, 0.08) },
  plain: { minHeight: sizes.target, paddingHorizontal: space.md },
  destructive: { backgroundColor: withAlpha(colors.danger, 0.1) },
  overPhoto: { backgroundColor: colors.overPhoto },
  compact: { minHeight: sizes.target, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
