import { FlashList } from "@shopify/flash-list";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useStore";
import { selectCountableDates } from "@/store/widgets/selectors";
import { space } from "@/theme";

import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

const OUR_DAYS = { id: null, title: "Our days" };

/** A list and not a plain row, since a couple can have hundreds of dates. */
export const DateOptions = memo(function DateOptions({ draft }: Props): ReactNode {
  const dates = useAppSelector(selectCountableDates);
  if (dates.length === 0) return null;
  const shown = dates.find(({ id }) => id === draft.config.displayedDateId) ?? OUR_DAYS;

  return (
    <View style={styles.section}>
      <Text variant="eyebrow" tone="secondary">
        What it counts
      </Text>
      <View role="radiogroup" aria-label="What it counts" style={styles.bleed}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
          data={[OUR_DAYS, ...dates]}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <Chip
                label={item.title}
                {...draft.option("displayedDateId", item.id)}
                selected={item === shown}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
}, sameIn("displayedDateId"));

const styles = StyleSheet.create({
  section: { gap: space.sm },
  bleed: { marginHorizontal: -space.gutter },
  line: { paddingHorizontal: space.gutter },
  item: { paddingRight: space.sm },
});
