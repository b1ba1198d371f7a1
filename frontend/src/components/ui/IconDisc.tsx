import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, withAlpha } from "@/theme";

import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { type Tone, useTone } from "./useTone";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = "accent", size = 36 }: Props): ReactNode {
  const backgroundColor = withAlpha(useTone(tone), 0.13);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
