import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/theme";

import { Text, useBottomInset } from "../../ui";

interface Props<Item> extends FlashListProps<Item> {
  heading: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** Each item pads itself by this much, which makes the gaps between rows and between columns. */
export const ITEM_PADDING = space.xs;

/** A list under the search field, which works with the keyboard open. */
export function SearchList<Item>({ heading, ...list }: Props<Item>): ReactNode {
  const paddingBottom = useBottomInset() + space.xxl;
  return (
    <FlashList
      ListHeaderComponent={
        <Text role="status" variant="eyebrow" tone="muted" style={styles.heading}>
          {heading}
        </Text>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.gutter - ITEM_PADDING, paddingBottom }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ heading: { padding: ITEM_PADDING, paddingTop: space.sm } });
