import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { dayAt, daysBetween, formatDay } from "@/domain/calendar";
import { involves, type Note } from "@/domain/notes/note";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectLocale, selectTimeZone, selectToday } from "@/store/phone/slice";
import { selectPartnerId } from "@/store/sharing/selectors";
import { colors, space } from "@/theme";

import { Text } from "../ui";

interface Props {
  note: Note;
  previous: Note | undefined;
}

const RECENT_DAYS = [msg("Today"), msg("Yesterday")];

/** Names the day above the first note of each day. */
export function NoteDivider({ note, previous }: Props): ReactNode {
  const t = useTranslate();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const locale = useAppSelector(selectLocale);
  const partnerId = useAppSelector(selectPartnerId);

  const day = dayAt(note.sentAt, timeZone);
  const isEarlier = (each: Note): boolean => partnerId !== null && !involves(each, partnerId);
  const sameDay = previous && dayAt(previous.sentAt, timeZone) === day;
  if (sameDay && isEarlier(previous) === isEarlier(note)) return null;

  const recent = RECENT_DAYS[daysBetween(day, today)];
  const name = recent ? t(recent) : formatDay(day, locale, "withWeekday");
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="eyebrow" tone="muted" center style={styles.name}>
        {isEarlier(note)
          ? t("{day} · only on your phone|the notes of that day", { day: name })
          : name}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: space.md, paddingTop: space.xl },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  name: { flexShrink: 1 },
});
