import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { hasFile, type Note } from "@/domain/notes/note";
import { previewOf } from "@/domain/notes/words";
import { useTranslate } from "@/hooks/useTranslate";

import { Handwriting } from "../notes/Handwriting";
import { NotePicture } from "../notes/NotePicture";
import type { IconName } from "../ui";
import { TodayCard } from "./TodayCard";

interface Props {
  note: Note;
  caption: string;
  icon: IconName;
  route?: string;
}

export function NoteCard({ note, caption, icon, route = "/notes" }: Props): ReactNode {
  const t = useTranslate();
  return (
    <TodayCard
      spoken={`${caption}: ${previewOf(note, t)}`}
      icon={icon}
      picture={hasFile(note.kind) && <NotePicture note={note} compact />}
      caption={caption}
      onPress={() => router.navigate(route)}
    >
      <Handwriting numberOfLines={2} style={styles.text}>
        {previewOf(note, t)}
      </Handwriting>
    </TodayCard>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 22, lineHeight: 26 } });
