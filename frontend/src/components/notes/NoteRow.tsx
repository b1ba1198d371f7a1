import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Note } from "@/domain/notes/note";
import { useAppSelector } from "@/hooks/useStore";
import { selectMemberId } from "@/store/records/selectors";
import { space, useAccent, withAlpha } from "@/theme";

import { NoteBubble } from "./NoteBubble";
import { NoteDivider } from "./NoteDivider";
import { NoteStatus } from "./NoteStatus";

interface Props {
  note: Note;
  previous: Note | undefined;
  /** The note that a search led to. */
  highlighted?: boolean;
  onOpen: (note: Note) => void;
}

export const NoteRow = memo(function NoteRow({
  note,
  previous,
  highlighted,
  onOpen,
}: Props): ReactNode {
  const own = useAppSelector(selectMemberId) === note.author;
  const highlight = { backgroundColor: withAlpha(useAccent().shape, 0.14) };
  return (
    <View>
      <NoteDivider note={note} previous={previous} />
      <View testID="note" style={[styles.note, own && styles.own]}>
        {highlighted && <View testID="highlight" style={[styles.highlight, highlight]} />}
        <NoteBubble note={note} own={own} onPress={() => onOpen(note)} />
        <NoteStatus note={note} own={own} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { alignItems: "flex-start", gap: space.xs, paddingTop: space.md },
  highlight: {
    position: "absolute",
    top: space.xs,
    bottom: -space.xs,
    left: -space.gutter,
    right: -space.gutter,
  },
  own: { alignItems: "flex-end" },
});
