import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui";
import type { OwnDate } from "@/domain/records/model";
import { space } from "@/theme";

import type { WidgetDraft } from "./useWidgetDraft";

interface Props {
  /** Spoken only. */
  label: string;
  draft: WidgetDraft;
  field: "displayedDateId" | "countdownDateId";
  dates: readonly OwnDate[];
  /** The first chip, which chooses no date. */
  withoutDate: string;
}

/** A list and not a plain row, since a couple can have hundreds of dates. */
export function DateChips({ label, draft, field, dates, withoutDate }: Props): ReactNode {
  const chosenId = dates.find(({ id }) => id === draft.config[field])?.id ?? null;
  return (
    <View role="radiogroup" aria-label={label} style={styles.bleed}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.line}
        data={[{ id: null, title: withoutDate }, ...dates]}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <Chip
              label={item.title}
              {...draft.option(field, item.id)}
              selected={item.id === chosenId}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  line: { paddingHorizontal: space.gutter },
  item: { paddingRight: space.sm },
});
