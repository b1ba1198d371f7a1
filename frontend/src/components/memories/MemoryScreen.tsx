import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectMemoryDays, selectSubjectFinder } from "@/store/memories/selectors";
import { selectLocale } from "@/store/phone/slice";
import { selectMemberId } from "@/store/records/selectors";

import { MissingDateScreen } from "../dates/MissingDateScreen";
import { Button, EmptyState, Screen, Text } from "../ui";
import { MemoryCard } from "./MemoryCard";
import { MemorySheet } from "./MemorySheet";

export function MemoryScreen(): ReactNode {
  const t = useTranslate();
  const key = String(useLocalSearchParams().of);
  const remembered = useAppSelector(selectMemoryDays).find((each) => each.occasionKey === key);
  const findSubject = useAppSelector(selectSubjectFinder);
  const self = useAppSelector(selectMemberId);
  const locale = useAppSelector(selectLocale);
  const [editing, setEditing] = useState(false);

  const subject = remembered ?? findSubject(key);
  if (!subject) return <MissingDateScreen title={t("There's no memory here")} />;

  const own = remembered?.memories.findLast(({ addedBy }) => addedBy === self) ?? null;
  const footer = (
    <Button
      label={own ? t("Edit your memory") : t("Add your memory")}
      icon="pencil"
      variant={own ? "quiet" : "filled"}
      onPress={() => setEditing(true)}
    />
  );

  return (
    <Screen title={t("Our story")} exit="back" footer={footer}>
      <View>
        <Text role="heading" variant="display">
          {subject.title}
        </Text>
        <Text tone="secondary">{formatDay(subject.day, locale)}</Text>
      </View>
      {remembered?.memories.map((memory) => <MemoryCard key={memory.id} memory={memory} />) ?? (
        <EmptyState
          title={t("What do you remember?")}
          message={t("A few lines are enough. They stay on your thread, and come back on the day.")}
        />
      )}
      {editing && <MemorySheet subject={subject} memory={own} onClosed={() => setEditing(false)} />}
    </Screen>
  );
}
