import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/domain/clamp";
import type { Note } from "@/domain/notes/note";
import { radii, space } from "@/theme";

import { Handwriting } from "./Handwriting";
import { NotePicture } from "./NotePicture";

interface Props {
  note: Note;
  replay: boolean;
}

/** The longer side of a drawing or a photo. */
const SIDE = 220;

export function NoteBody({ note, replay }: Props): ReactNode {
  if (!note.size) return <Handwriting>{note.text}</Handwriting>;
  const narrowest = note.caption ? 3 / 4 : 1 / 2;
  const shape = clamp(note.size.width / note.size.height, narrowest, 2);
  const frame = { width: SIDE * Math.min(1, shape), height: SIDE / Math.max(1, shape) };
  return (
    <View style={[styles.card, { width: frame.width }]}>
      <View style={frame}>
        <NotePicture key={note.id} note={note} replay={replay} />
      </View>
      {note.caption ? <Handwriting style={styles.caption}>{note.caption}</Handwriting> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  caption: { marginHorizontal: space.md, marginVertical: space.sm, fontSize: 22, lineHeight: 26 },
});
