import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AppIcon } from "@/constants/appIcons";
import { colors } from "@/theme";

import { Mark } from "../ui";

interface Props {
  icon: AppIcon;
  side: number;
}

export function AppIconTile({ icon, side }: Props): ReactNode {
  return (
    <LinearGradient
      colors={icon.ground}
      style={[styles.tile, { width: side, height: side, borderRadius: side / 4 }]}
    >
      <Mark size={side * 1.15} color={icon.thread} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    overflow: "hidden",
  },
});
