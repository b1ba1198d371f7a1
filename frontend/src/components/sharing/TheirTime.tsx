import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatDay, formatTime } from "@/domain/calendar";
import type { PartnersClock } from "@/domain/sharing/theirTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectNow } from "@/store/phone/slice";
import { selectPartner, selectTheirTime } from "@/store/sharing/selectors";
import { space } from "@/theme";

import { Icon, Text } from "../ui";

interface Props {
  /** The time alone, in small type. */
  compact?: boolean;
}

export function TheirTime({ compact }: Props): ReactNode {
  const theirs = useAppSelector(selectTheirTime);
  const nickname = useAppSelector((state) => selectPartner(state)?.nickname);
  const now = useAppSelector(selectNow);
  const locale = useAppSelector(selectLocale);
  if (!theirs) return null;

  return (
    <View style={styles.row}>
      <Icon name="clock" size={compact ? 14 : 18} tone="secondary" />
      <View style={styles.words}>
        <Text variant={compact ? "caption" : "label"} tone={compact ? "secondary" : "text"}>
          {`${formatTime(now, locale, theirs.timeZone)} for ${nickname}`}
        </Text>
        {!compact && theirs.countAhead !== 0 && (
          <Text variant="caption" tone="secondary">
            {whyCountsDiffer(theirs, locale)}
          </Text>
        )}
      </View>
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
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
});
