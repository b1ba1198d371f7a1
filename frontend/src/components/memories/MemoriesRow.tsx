import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import type { MemoryItem } from "@/domain/memories/story";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { space } from "@/theme";

import { Knot, Text, ThreadLine, useIsCramped } from "../ui";
import { MemoryTile } from "./MemoryTile";

interface Props {
  item: MemoryItem;
}

/** Both partners' memories of one occasion, side by side on the thread. */
export const MemoriesRow = memo(function MemoriesRow({ item }: Props): ReactNode {
  const locale = useAppSelector(selectLocale);
  const stacked = useIsCramped() || item.memories.length > 2;
  return (
    <View>
      {!item.underRow && (
        <View style={styles.row}>
          <ThreadLine>
            <Knot />
          </ThreadLine>
          <View style={styles.heading}>
            <Text variant="strong">{item.title}</Text>
            <Text variant="detail" tone="secondary">
              {formatDay(item.day, locale, "withWeekday")}
            </Text>
          </View>
        </View>
      )}
      <View style={styles.row}>
        <ThreadLine />
        <View style={[styles.tiles, !stacked && styles.pair]}>
          {/* Keyed by place, so that the list can reuse a row's views for another row. */}
          {item.memories.map((memory, place) => (
            <View key={place} style={!stacked && styles.half}>
              <MemoryTile memory={memory} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  heading: { flex: 1, paddingVertical: space.md },
  tiles: { flex: 1, gap: space.sm, paddingBottom: space.md },
  pair: { flexDirection: "row" },
  half: { flex: 1 },
});
