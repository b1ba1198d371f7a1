import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, sizes, space } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  /** Spoken only. */
  label: string;
  options: readonly { value: Value; label: string; spoken?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spoken}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={chosen ? "text" : "secondary"}
                maxFontSizeMultiplier={1.3}
                center
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: sizes.target / 2,
    backgroundColor: colors.input,
  },
  target: {
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: sizes.target,
    minHeight: sizes.target,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.outline },
});
