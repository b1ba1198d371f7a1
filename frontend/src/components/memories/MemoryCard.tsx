import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/domain/clamp";
import type { Memory } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectAuthorName, selectMemoryPhoto } from "@/store/memories/selectors";
import { space } from "@/theme";

import { CouplePhoto } from "../photos/CouplePhoto";
import { Card, Text } from "../ui";

interface Props {
  memory: Memory;
}

/** One partner's memory in full. */
export function MemoryCard({ memory }: Props): ReactNode {
  const t = useTranslate();
  const author = useAppSelector((state) => selectAuthorName(state, memory));
  const photo = useAppSelector((state) => selectMemoryPhoto(state, memory));
  return (
    <Card aria-label={author} style={styles.card}>
      {photo && (
        <View
          accessible
          role="img"
          aria-label={t("This memory's photo")}
          style={{ aspectRatio: clamp(photo.width / photo.height, 3 / 4, 2) }}
        >
          <CouplePhoto photo={photo} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="label" tone="accent">
          {author}
        </Text>
        {memory.text ? <Text selectable>{memory.text}</Text> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  words: { gap: space.xs, padding: space.lg },
});
