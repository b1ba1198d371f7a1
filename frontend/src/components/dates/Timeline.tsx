import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";

import { useBottomInset, useReducedMotion } from "@/components/ui";
import type { TimelineItem } from "@/domain/milestones/timeline";
import type { OwnDate } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { selectTimeline } from "@/store/dates/selectors";
import { space } from "@/theme";

import { PhaseHeading } from "./PhaseHeading";
import { StartRow } from "./StartRow";
import { TimelineHeader } from "./TimelineHeader";
import { TimelineRow } from "./TimelineRow";

interface Props {
  /** The entry to scroll to, such as a date that has just been saved. */
  revealKey: string | null;
  onEdit: (own: OwnDate) => void;
}

const keyOf = (item: TimelineItem): string => (typeof item === "string" ? item : item.occasion.key);
const kindOf = (item: TimelineItem): string => typeof item;

export function Timeline({ revealKey, onEdit }: Props): ReactNode {
  const items = useAppSelector(selectTimeline);
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const paddingBottom = useBottomInset() + space.xxl;
  const animated = !useReducedMotion();

  const reveal = useEffectEvent((key: string | null) => {
    const index = items.findIndex((item) => keyOf(item) === key);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  });
  useEffect(() => reveal(revealKey), [revealKey]);

  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item, index }) =>
      typeof item === "string" ? (
        <PhaseHeading phase={item} />
      ) : (
        <TimelineRow entry={item} isNext={index === 1} onEdit={onEdit} />
      ),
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
