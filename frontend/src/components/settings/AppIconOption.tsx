import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AppIcon } from "@/constants/appIcons";
import { colors } from "@/theme";

import { LockBadge, type OptionProps, spokenOption, Touchable } from "../ui";
import { AppIconTile } from "./AppIconTile";

interface Props extends Omit<OptionProps, "label"> {
  icon: AppIcon;
}

export function AppIconOption({ icon, selected, locked, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={spokenOption(icon.name, locked)}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.ring, selected && styles.selected]}
    >
      <AppIconTile icon={icon} side={46} />
      {locked && <LockBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: 15, borderColor: "transparent" },
  selected: { borderColor: colors.text },
});
