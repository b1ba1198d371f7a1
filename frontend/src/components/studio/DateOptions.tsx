import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectCountableDates } from "@/store/widgets/selectors";
import { space } from "@/theme";

import { DateChips } from "./DateChips";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const DateOptions = memo(function DateOptions({ draft }: Props): ReactNode {
  const t = useTranslate();
  const dates = useAppSelector(selectCountableDates);
  if (dates.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text variant="eyebrow" tone="secondary">
        {t("What it counts|heading: what the widget counts")}
      </Text>
      <DateChips
        label={t("What it counts|heading: what the widget counts")}
        draft={draft}
        field="displayedDateId"
        dates={dates}
        withoutDate={t("Our days|chip: the couple's own day count")}
      />
    </View>
  );
}, sameIn("displayedDateId"));

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
