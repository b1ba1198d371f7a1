import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type Ink, INKS } from "@/domain/notes/drawing";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { sizes, space } from "@/theme";

import { Swatch } from "../ui";

interface Props {
  value: Ink;
  onChange: (ink: Ink) => void;
}

const NAMES = Object.keys(INKS) as Ink[];
const LABELS: Record<Ink, Message> = {
  red: msg("red|a pen's colour"),
  orange: msg("orange|a pen's colour"),
  yellow: msg("yellow|a pen's colour"),
  green: msg("green|a pen's colour"),
  blue: msg("blue|a pen's colour"),
  violet: msg("violet|a pen's colour"),
  pink: msg("pink|a pen's colour"),
  white: msg("white|a pen's colour"),
};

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
            label={t(LABELS[ink])}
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
