import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "@/domain/calendar";
import type { PartnersClock } from "@/domain/sharing/theirTime";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectLocale, selectNow } from "@/store/phone/slice";
import { selectPartner, selectTheirTime } from "@/store/sharing/selectors";
import { colors, sizes, space } from "@/theme";

import { Icon, Text } from "../ui";

interface Props {
  /** The time alone, in small type and with no ground. */
  compact?: boolean;
}

export function TheirTime({ compact }: Props): ReactNode {
  const t = useTranslate();
  const theirs = useAppSelector(selectTheirTime);
  const name = useAppSelector((state) => selectPartner(state)?.nickname ?? "");
  const now = useAppSelector(selectNow);
  const locale = useAppSelector(selectLocale);
  if (!theirs) return null;

  const tone = compact ? "secondary" : "white";
  return (
    <View accessible style={[styles.clock, !compact && styles.overPhoto]}>
      <View style={styles.time}>
        <Icon name="clock" size={compact ? 14 : 18} tone={tone} />
        <Text
          variant={compact ? "caption" : "label"}
          tone={tone}
          numberOfLines={2}
          style={styles.words}
        >
          {t("{time} for {name}|the time on the partner's clock", {
            time: formatTime(now, locale, theirs.timeZone),
            name,
          })}
        </Text>
      </View>
      {!compact && theirs.countAhead !== 0 && (
        <Text variant="caption" tone="white">
          {t(whyCountsDiffer(theirs, locale))}
        </Text>
      )}
    </View>
  );
}

function whyCountsDiffer({ today, countAhead }: PartnersClock, locale: string): Message {
  return msg(
    countAhead > 0
      ? "It's already {weekday} there, so their count is {days, plural, one {# day} other {# days}} ahead."
      : "It's still {weekday} there, so their count is {days, plural, one {# day} other {# days}} behind.",
    { weekday: formatDay(today, locale, "weekday"), days: Math.abs(countAhead) },
  );
}

const styles = StyleSheet.create({
  clock: { maxWidth: "100%", flexShrink: 1, justifyContent: "center", gap: space.xs },
  overPhoto: {
    padding: space.md,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.overPhoto,
  },
  time: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
});
