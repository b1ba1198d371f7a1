import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { type Note, noteFile } from "@/domain/notes/note";
import { useFileUri } from "@/hooks/useFileUri";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Icon, Text } from "../ui";
import { DrawingReplay } from "./DrawingReplay";
import { useStrokes } from "./useStrokes";

interface Props {
  note: Note;
  replay?: boolean;
  /** Too small to say in words that the file is missing. */
  compact?: boolean;
}

/** Fills its parent with a note's drawing or photo. */
export function NotePicture({ note, replay = false, compact }: Props): ReactNode {
  const t = useTranslate();
  const isPhoto = note.kind === "photo";
  const uri = useFileUri(isPhoto ? noteFile(note) : null);
  const strokes = useStrokes(isPhoto ? null : noteFile(note));

  if (uri) return <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />;
  if (strokes && note.size)
    return <DrawingReplay size={note.size} strokes={strokes} play={replay} />;
  if (uri === undefined || strokes === undefined) return null;
  return (
    <View style={styles.missing}>
      <Icon name={isPhoto ? "photo" : "brush"} tone="secondary" />
      {!compact && (
        <Text variant="caption" tone="secondary" center>
          {t("Not on this phone")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
});
