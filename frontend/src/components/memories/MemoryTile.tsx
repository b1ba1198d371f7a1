import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { memoryRoute } from "@/domain/memories/memoryDays";
import type { Memory } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectAuthorName, selectMemoryPhoto } from "@/store/memories/selectors";
import { colors, radii, space } from "@/theme";

import { Card, Text } from "../ui";
import { MemoryThumbnail } from "./MemoryThumbnail";

interface Props {
  memory: Memory;
}

export function MemoryTile({ memory }: Props): ReactNode {
  const t = useTranslate();
  const author = useAppSelector((state) => selectAuthorName(state, memory));
  const photo = useAppSelector((state) => selectMemoryPhoto(state, memory));
  return (
    <Card
      aria-label={`${author}: ${memory.text || t("A photo")}`}
      onPress={() => router.navigate(memoryRoute(memory.occasionKey))}
      style={styles.tile}
    >
      {photo && (
        <View style={styles.photo}>
          <MemoryThumbnail photo={photo} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {author}
        </Text>
        {memory.text ? (
          <Text variant="detail" numberOfLines={photo ? 3 : 8}>
            {memory.text}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 0, borderRadius: radii.group, overflow: "hidden" },
  photo: { aspectRatio: 3 / 2, backgroundColor: colors.raised },
  words: { gap: 2, padding: space.md },
});
