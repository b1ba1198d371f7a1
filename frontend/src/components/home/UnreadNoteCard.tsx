import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { hasFile, type Note } from "@/domain/notes/note";
import { previewOf } from "@/domain/notes/words";
import { useAppSelector } from "@/hooks/useStore";
import { selectPartnerName } from "@/store/notes/selectors";
import { radii, sizes } from "@/theme";

import { Handwriting } from "../notes/Handwriting";
import { NotePicture } from "../notes/NotePicture";
import { IconDisc } from "../ui";
import { TodayCard } from "./TodayCard";

interface Props {
  note: Note;
}

export function UnreadNoteCard({ note }: Props): ReactNode {
  const caption = `New note from ${useAppSelector(selectPartnerName)}`;
  const picture = hasFile(note.kind) ? (
    <View style={styles.picture}>
      <NotePicture note={note} compact />
    </View>
  ) : (
    <IconDisc icon="note" size={sizes.target} />
  );

  return (
    <TodayCard
      spoken={`${caption}: ${previewOf(note)}`}
      picture={picture}
      caption={caption}
      onPress={() => router.navigate("/notes")}
    >
      <Handwriting numberOfLines={2} style={styles.text}>
        {previewOf(note)}
      </Handwriting>
    </TodayCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: radii.input, overflow: "hidden" },
  text: { fontSize: 22, lineHeight: 26 },
});
