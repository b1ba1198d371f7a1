import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";

import { useBottomInset, useReducedMotion } from "@/components/ui";
import type { StoryItem } from "@/domain/memories/story";
import type { OwnDate } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { selectStory } from "@/store/memories/selectors";
import { space } from "@/theme";

import { StartRow } from "./StartRow";
import { TimelineHeader } from "./TimelineHeader";
import { TimelineHeading } from "./TimelineHeading";
import { TimelineRow } from "./TimelineRow";
import { MemoriesRow } from "../memories/MemoriesRow";

interface Props {
  /** The entry to scroll to, such as a date that has just been saved. */
  revealKey: string | null;
  onEdit: (own: OwnDate) => void;
}

function keyOf(item: StoryItem): string {
  if (typeof item !== "object") return `heading-${item}`;
  return "memories" in item ? `memories-${item.occasionKey}` : item.occasion.key;
}

function kindOf(item: StoryItem): string {
  return typeof item === "object" && "memories" in item ? "memories" : typeof item;
}

export function Timeline({ revealKey, onEdit }: Props): ReactNode {
  const items = useAppSelector(selectStory);
  const list = useRef<FlashListRef<StoryItem>>(null);
  const paddingBottom = useBottomInset() + space.xxl;
  const animated = !useReducedMotion();

  const reveal = useEffectEvent((key: string | null) => {
    const index = items.findIndex((item) => keyOf(item) === key);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  });
  useEffect(() => reveal(revealKey), [revealKey]);

  const renderItem = useCallback<ListRenderItem<StoryItem>>(
    ({ item, index }) => {
      if (typeof item !== "object") return <TimelineHeading of={item} />;
      if ("memories" in item) return <MemoriesRow item={item} />;
      return <TimelineRow entry={item} isNext={index === 1} onEdit={onEdit} />;
    },
    [onEdit],
  );

  return (
    <FlashList
      ref={list}
      testID="timeline"
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      ListHeaderComponent={TimelineHeader}
      ListFooterComponent={StartRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter } });
