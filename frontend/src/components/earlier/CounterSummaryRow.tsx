import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { dayAt, formatAmount, formatDay, formatTime } from "@/domain/calendar";
import { labelName } from "@/domain/label";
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
    t("Saved {date}, {time}|a counter", {
      date: formatDay(dayAt(at, timeZone), locale, "short"),
      time: formatTime(at, locale, timeZone),
    });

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
          {heading ?? (summary && labelName(summary.label, locale))}
        </Text>
        <Text variant="strong">
          {summary
            ? t("Since {date}", { date: formatDay(summary.startDate, locale, "short") })
            : t("Not readable yet|a counter")}
        </Text>
        {summary && <Contents {...summary} />}
        {summary?.savedAt ? (
          <Text variant="caption" tone="muted">
            {savedLine(summary.savedAt)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function Contents({
  counts: { photos, dates, notes },
  partnerName: name,
}: CounterSummary): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const amounts = [
    photos && formatAmount(photos, "photo", locale),
    dates && formatAmount(dates, "date", locale),
    notes && formatAmount(notes, "note", locale),
  ];
  return (
    <View>
      {name !== null && (
        <Text variant="detail" tone="secondary">
          {name ? t("With {name}", { name }) : t("With a partner")}
        </Text>
      )}
      <Text variant="detail" tone="secondary">
        {amounts.filter(Boolean).join(" · ") || t("Only its start date|all that a counter holds")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  photo: { ...PHOTO, borderRadius: radii.input, overflow: "hidden" },
  words: { flex: 1, gap: 2 },
});
