import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatDay, formatTime } from "@/domain/calendar";
import type { PartnersClock } from "@/domain/sharing/theirTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectNow } from "@/store/phone/slice";
import { selectPartner, selectTheirTime } from "@/store/sharing/selectors";
import { colors, sizes, space } from "@/theme";

import { Icon, Text } from "../ui";

interface Props {
  /** The time alone, in small type and with no ground. */
  compact?: boolean;
}

export function TheirTime({ compact }: Props): ReactNode {
  const theirs = useAppSelector(selectTheirTime);
  const nickname = useAppSelector((state) => selectPartner(state)?.nickname);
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
          {`${formatTime(now, locale, theirs.timeZone)} for ${nickname}`}
        </Text>
      </View>
      {!compact && theirs.countAhead !== 0 && (
        <Text variant="caption" tone="white">
          {whyCountsDiffer(theirs, locale)}
        </Text>
      )}
    </View>
  );
}

function whyCountsDiffer({ today, countAhead }: PartnersClock, locale: string): string {
  const weekday = formatDay(today, locale, "weekday");
  const gap = formatAmount(Math.abs(countAhead), "day", locale);
  return countAhead > 0
    ? `It's already ${weekday} there, so their count is ${gap} ahead.`
    : `It's still ${weekday} there, so their count is ${gap} behind.`;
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
