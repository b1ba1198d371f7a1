import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AppIcon } from "@/constants/appIcons";
import { colors } from "@/theme";

import { LockBadge, type OptionProps, Touchable, useSpokenOption } from "../ui";
import { AppIconTile } from "./AppIconTile";

interface Props extends OptionProps {
  icon: AppIcon;
}

export function AppIconOption({ icon, label, selected, locked, onPress }: Props): ReactNode {
  const spoken = useSpokenOption(label, locked);
  return (
    <Touchable
      role="radio"
      aria-label={spoken}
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
