import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useStore";
import { selectCountableDates } from "@/store/widgets/selectors";
import { space } from "@/theme";

import { DateChips } from "./DateChips";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const DateOptions = memo(function DateOptions({ draft }: Props): ReactNode {
  const dates = useAppSelector(selectCountableDates);
  if (dates.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text variant="eyebrow" tone="secondary">
        What it counts
      </Text>
      <DateChips
        label="What it counts"
        draft={draft}
        field="displayedDateId"
        dates={dates}
        withoutDate="Our days"
      />
    </View>
  );
}, sameIn("displayedDateId"));

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
