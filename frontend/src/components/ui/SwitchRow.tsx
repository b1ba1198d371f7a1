import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { colors, motion, radii, useAccent } from "@/theme";

import { useSpokenOption } from "./Options";
import { Row, type RowProps } from "./Row";
import { Touchable } from "./Touchable";
import { useEased } from "./useEased";

interface Props extends Pick<RowProps, "label" | "detail" | "icon" | "locked"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB = 24;
const TRAVEL = 20;
const RIM = 2;

/** The whole row is the switch, so it is easy to hit and is spoken once. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const accent = useAccent();
  const translateX = useEased(value ? TRAVEL : 0, { duration: motion.quick });
  const spoken = useSpokenOption(row.label, row.locked);
  return (
    <Touchable
      role="switch"
      aria-label={spoken}
      aria-checked={value}
      accessibilityHint={row.detail}
      onPress={() => onChange(!value)}
    >
      <Row {...row}>
        <View style={[styles.track, { backgroundColor: value ? accent.shape : colors.track }]}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB + TRAVEL + RIM * 2, padding: RIM, borderRadius: radii.pill },
  thumb: { width: THUMB, height: THUMB, borderRadius: radii.pill, backgroundColor: colors.white },
});
