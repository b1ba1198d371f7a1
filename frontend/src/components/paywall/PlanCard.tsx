import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import type { Offer } from "@/services/Billing";
import { colors, radii, space, useAccent, withAlpha } from "@/theme";

import { Text, Touchable, useIsCramped } from "../ui";
import { offerNote, PLAN_WORDS } from "./offerWords";

interface Props {
  offer: Offer;
  badge?: string;
  selected: boolean;
  onPress: () => void;
}

export function PlanCard({ offer, badge, selected, onPress }: Props): ReactNode {
  const t = useTranslate();
  const { shape } = useAccent();
  const stacked = useIsCramped();
  const words = PLAN_WORDS[offer.plan];
  const title = t(words.title);
  const cost = t(words.cost, { price: offer.displayPrice });
  const note = t(offerNote(offer));
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[title, cost, note, badge].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[
        styles.card,
        selected && { borderColor: shape, backgroundColor: withAlpha(shape, 0.1) },
      ]}
    >
      <View style={[styles.ring, selected && { borderColor: shape }]}>
        {selected && <View style={[styles.dot, { backgroundColor: shape }]} />}
      </View>
      <View style={[styles.fill, !stacked && styles.columns]}>
        <View style={!stacked && styles.fill}>
          <View style={styles.title}>
            <Text variant="strong">{title}</Text>
            {badge ? (
              <Text variant="caption" tone="gold" style={styles.badge}>
                {badge}
              </Text>
            ) : null}
          </View>
          <Text variant="detail" tone={offer.trialDays ? "text" : "secondary"}>
            {note}
          </Text>
        </View>
        {/* However the words wrap, a period stays under its price. */}
        <View style={!stacked && styles.cost}>
          <Text variant="heading">{offer.displayPrice}</Text>
          <Text variant="detail" tone="secondary">
            {t(words.period)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.group,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ring: {
    width: 22,
    height: 22,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  dot: { flex: 1, borderRadius: radii.pill },
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  cost: { alignItems: "flex-end" },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: withAlpha(colors.gold, 0.14),
    overflow: "hidden",
  },
});
