import { router } from "expo-router";
import type { ReactNode } from "react";

import { memoryRoute } from "@/domain/memories/memoryDays";
import { threadRoute } from "@/domain/notes/routes";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectMemoryPhoto } from "@/store/memories/selectors";

import { MemoryThumbnail } from "../memories/MemoryThumbnail";
import { useOnThisDay } from "../memories/useOnThisDay";
import { Text } from "../ui";
import { NoteCard } from "./NoteCard";
import { TodayCard } from "./TodayCard";

export function OnThisDayCard(): ReactNode {
  const t = useTranslate();
  const recalled = useOnThisDay();
  const photo = useAppSelector((state) =>
    selectMemoryPhoto(state, recalled && "memory" in recalled ? recalled.memory : null),
  );
  if (!recalled) return null;

  const when = t(recalled.when);
  if ("note" in recalled) {
    return (
      <NoteCard
        note={recalled.note}
        caption={when}
        icon="heart"
        route={threadRoute(recalled.note)}
      />
    );
  }

  const { title, occasionKey, memory } = recalled;
  return (
    <TodayCard
      spoken={`${when}: ${title}. ${memory.text}`}
      icon="clock"
      picture={photo && <MemoryThumbnail photo={photo} />}
      caption={`${when} · ${title}`}
      onPress={() => router.navigate(memoryRoute(occasionKey))}
    >
      <Text variant="detail" numberOfLines={2}>
        {memory.text || t("A photo from that day")}
      </Text>
    </TodayCard>
  );
}
