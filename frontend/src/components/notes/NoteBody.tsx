import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/domain/clamp";
import type { Note } from "@/domain/notes/note";
import { radii } from "@/theme";

import { Handwriting } from "./Handwriting";
import { NotePicture } from "./NotePicture";

interface Props {
  note: Note;
  /** The longer side of a drawing or a photo. */
  side: number;
  replay: boolean;
}

export function NoteBody({ note, side, replay }: Props): ReactNode {
  if (!note.size) return <Handwriting>{note.text}</Handwriting>;
  const shape = clamp(note.size.width / note.size.height, 1 / 2, 2);
  const frame = { width: side * Math.min(1, shape), height: side / Math.max(1, shape) };
  return (
    <View style={[styles.picture, frame]}>
      <NotePicture key={note.id} note={note} replay={replay} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radii.card, overflow: "hidden" } });
