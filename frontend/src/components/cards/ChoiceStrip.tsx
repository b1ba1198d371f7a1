import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui";
import { colors, radii, space, useAccent } from "@/theme";

interface Props<Item> {
  /** Spoken only. */
  label: string;
  items: readonly Item[];
  chosenId: string | undefined;
  spoken: (item: Item, index: number) => string;
  onChoose: (item: Item) => void;
  children: (item: Item) => ReactNode;
}

const RING = 2;

/** One line of tiles, of which one is chosen. It is a list, since there can be hundreds. */
export function ChoiceStrip<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { label, items, chosenId, spoken, onChoose, children } = props;
  const { shape } = useAccent();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bleed}>
      <FlashList
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.line}
        data={items}
        renderItem={({ item, index }) => (
          <Touchable
            role="radio"
            aria-label={spoken(item, index)}
            aria-checked={item.id === chosenId}
            onPress={() => onChoose(item)}
            style={[styles.ring, item.id === chosenId && { borderColor: shape }]}
          >
            <View aria-hidden style={styles.tile}>
              {children(item)}
            </View>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  line: { paddingHorizontal: space.gutter },
  ring: {
    marginRight: space.xs,
    padding: RING,
    borderWidth: RING,
    borderRadius: radii.group,
    borderColor: "transparent",
  },
  tile: { overflow: "hidden", borderRadius: radii.group - 2 * RING, backgroundColor: colors.input },
});
