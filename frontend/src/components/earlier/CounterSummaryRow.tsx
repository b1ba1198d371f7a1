import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { dayAt, formatAmount, formatDay, formatTime } from "@/domain/calendar";
import type { CounterSummary } from "@/domain/sync/catalog";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import type { CounterPreview } from "@/store/lifecycle/counters";
import { selectLocale, selectTimeZone } from "@/store/phone/slice";
import { radii, space } from "@/theme";

import { PhotoWash } from "../photos/PhotoWash";
import { Text } from "../ui";

interface Props extends CounterPreview {
  /** Stands above the date. Left out, it is the counter's label. */
  heading?: string;
}

const PHOTO = { width: 64, height: 84 };

/** Enough of a counter to tell it from another: its photo, its date, what it holds and when it was saved. */
export function CounterSummaryRow({ summary, photoUri, heading }: Props): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector(selectTimeZone);
  const savedLine = (at: number): string =>
    `Saved ${formatDay(dayAt(at, timeZone), locale, "short")}, ${formatTime(at, locale, timeZone)}`;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.photo}>
        {photoUri ? (
          <Image source={{ uri: photoUri }} resizeMethod="resize" style={PHOTO} />
        ) : (
          <PhotoWash />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="label" tone="accent">
          {heading ?? summary?.label}
        </Text>
        <Text variant="strong">
          {summary
            ? `Since ${formatDay(summary.startDate, locale, "short")}`
            : t("Not readable yet")}
        </Text>
        {summary && (
          <Text variant="detail" tone="secondary">
            {contentsOf(summary, locale)}
          </Text>
        )}
        {summary?.savedAt ? (
          <Text variant="caption" tone="muted">
            {savedLine(summary.savedAt)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function contentsOf({ counts, partnerName }: CounterSummary, locale: string): string {
  const amounts = [
    counts.photos && formatAmount(counts.photos, "photo", locale),
    counts.dates && formatAmount(counts.dates, "date", locale),
    counts.notes && formatAmount(counts.notes, "note", locale),
  ];
  const partner = partnerName ? `With ${partnerName}` : partnerName !== null && "With a partner";
  return [partner, amounts.filter(Boolean).join(" · ") || "Only its start date"]
    .filter(Boolean)
    .join("\n");
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  photo: { ...PHOTO, borderRadius: radii.input, overflow: "hidden" },
  words: { flex: 1, gap: 2 },
});
