import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, ThreadLine } from "@/components/ui";
import { formatDay } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter } from "@/store/records/selectors";
import { space, useAccent } from "@/theme";

/** The thread ends in a heart, on the day that it all began. */
export function StartRow(): ReactNode {
  const t = useTranslate();
  const { shape } = useAccent();
  const locale = useAppSelector(selectLocale);
  const counter = useAppSelector(selectCounter);
  if (!counter) return null;

  return (
    <View style={styles.row}>
      <View style={styles.end}>
        <View style={styles.tail}>
          <ThreadLine />
        </View>
        <Icon name="heart" size={26} color={shape} filled />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{t("Where it began")}</Text>
        <Text variant="detail" tone="secondary">
          {formatDay(counter.startDate, locale, "withWeekday")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  end: { alignItems: "center" },
  tail: { flexDirection: "row", height: 32, marginBottom: -space.sm },
  words: { flex: 1, paddingTop: space.lg },
});
