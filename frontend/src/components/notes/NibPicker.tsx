import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { INKS, type Nib, NIBS, type Pen } from "@/domain/notes/drawing";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { colors, radii, sizes, space } from "@/theme";

import { Touchable } from "../ui";

interface Props {
  pen: Pen;
  onChange: (nib: Nib) => void;
}

const NAMES = Object.keys(NIBS) as Nib[];
const LABELS: Record<Nib, Message> = {
  fine: msg("fine|a pen's thickness"),
  medium: msg("medium|a pen's thickness"),
  bold: msg("bold|a pen's thickness"),
};

export function NibPicker({ pen, onChange }: Props): ReactNode {
  const t = useTranslate();
  return (
    <View role="radiogroup" aria-label={t("Width|a pen's thickness")} style={styles.track}>
      {NAMES.map((nib) => (
        <Touchable
          key={nib}
          role="radio"
          aria-label={t(LABELS[nib])}
          aria-checked={nib === pen.nib}
          onPress={() => onChange(nib)}
          style={[styles.nib, nib === pen.nib && styles.chosen]}
        >
          <View
            style={[styles.dot, { width: 2 + NIBS[nib] * 0.4, backgroundColor: INKS[pen.ink] }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  nib: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.track },
  dot: { aspectRatio: 1, borderRadius: radii.pill },
});
