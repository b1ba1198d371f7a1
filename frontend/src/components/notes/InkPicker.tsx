import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type Ink, INKS } from "@/domain/notes/drawing";
import { useTranslate } from "@/hooks/useTranslate";
import { sizes, space } from "@/theme";

import { Swatch } from "../ui";

interface Props {
  value: Ink;
  onChange: (ink: Ink) => void;
}

const NAMES = Object.keys(INKS) as Ink[];

export function InkPicker({ value, onChange }: Props): ReactNode {
  const t = useTranslate();
  const fitsOneRow = useWindowDimensions().width - 2 * space.xs >= NAMES.length * sizes.target;
  return (
    <View
      role="radiogroup"
      aria-label={t("Colour")}
      style={[styles.inks, fitsOneRow && styles.wide]}
    >
      {NAMES.map((ink) => (
        <View key={ink} style={[styles.place, !fitsOneRow && styles.quarter]}>
          <Swatch
            label={ink}
            color={INKS[ink]}
            selected={ink === value}
            onPress={() => onChange(ink)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inks: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  wide: { marginHorizontal: space.xs - space.gutter },
  place: { alignItems: "center" },
  quarter: { width: "25%" },
});
