import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, useIsCramped } from "@/components/ui";
import { CounterPreview } from "@/components/widget/CounterPreview";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectComingDates } from "@/store/widgets/selectors";
import { space } from "@/theme";

import { DateChips } from "./DateChips";
import type { WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const CountdownOptions = memo(function CountdownOptions({ draft }: Props): ReactNode {
  const t = useTranslate();
  const dates = useAppSelector(selectComingDates);
  const isCramped = useIsCramped();

  return (
    <View style={styles.section}>
      <Text variant="eyebrow" tone="secondary">
        {t("Countdown widget")}
      </Text>
      <View style={isCramped ? styles.section : styles.beside}>
        <CounterPreview kind="countdown" size="small" width={128} config={draft.config} />
        <Text variant="detail" tone="secondary" style={styles.words}>
          {t(explanation(draft.unlocked, dates.length > 0))}
        </Text>
      </View>
      {dates.length > 0 && (
        <DateChips
          label={t("What the Countdown counts to")}
          draft={draft}
          field="countdownDateId"
          dates={dates}
          withoutDate={t("The soonest|chip: whichever date or milestone comes first")}
        />
      )}
    </View>
  );
});

function explanation(hasPlus: boolean, hasDates: boolean): Message {
  if (!hasPlus)
    return msg(
      "A second widget that counts down to your next milestone. With Plus, it counts to your own dates too.",
    );
  if (!hasDates)
    return msg(
      "A second widget that counts down to your next milestone. Add a date, and it counts to that too.",
    );
  return msg(
    "A second widget, in the same style. When its day has passed, it moves on to the next by itself.",
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  beside: { flexDirection: "row", alignItems: "center", gap: space.lg, marginBottom: space.xs },
  words: { flexShrink: 1 },
});
