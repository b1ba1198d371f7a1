import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes, useAccent, withAlpha } from "@/theme";

import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Touchable, type TouchableProps } from "./Touchable";
import type { Tone } from "./useTone";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Spoken only. */
  label: string;
  variant?: "quiet" | "filled" | "plain" | "overPhoto";
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = "quiet",
  tone,
  style,
  ...rest
}: Props): ReactNode {
  const backgroundColor = {
    quiet: withAlpha(colors.white, 0.08),
    filled: useAccent().gradient[0],
    plain: "transparent",
    overPhoto: colors.overPhoto,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      faded={rest.disabled}
      style={[styles.button, { backgroundColor }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
