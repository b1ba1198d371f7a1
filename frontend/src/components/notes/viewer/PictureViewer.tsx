import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Size } from "@/domain/geometry";
import type { Note } from "@/domain/notes/note";
import { spokenNote } from "@/domain/notes/words";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, space } from "@/theme";

import { goBack, IconButton, Text, useSize } from "../../ui";
import { Handwriting } from "../Handwriting";
import { Hearts } from "../Hearts";
import { NotePicture } from "../NotePicture";
import { NoteSheet } from "../NoteSheet";
import { useAuthorName } from "../useAuthorName";
import { useSentDay } from "../useSentDay";
import { PictureActions } from "./PictureActions";
import { ZoomView } from "./ZoomView";

interface Props {
  note: Note;
  size: Size;
}

export function PictureViewer({ note, size }: Props): ReactNode {
  const t = useTranslate();
  const { top, bottom } = useSafeAreaInsets();
  const author = useAuthorName(note);
  const day = useSentDay(note);
  const [stage, onLayout] = useSize();
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {author}
          </Text>
          <View style={styles.facts}>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
              {day}
            </Text>
            <Hearts note={note} />
          </View>
        </View>
        <IconButton icon="more" label={t("More for this note")} onPress={() => setChoosing(true)} />
        <IconButton icon="close" label={t("Close")} onPress={goBack} />
      </View>
      <View onLayout={onLayout} style={styles.stage}>
        {stage && (
          <ZoomView label={spokenNote(note, author, t)} stage={stage} shape={size}>
            <View style={styles.paper}>
              <NotePicture note={note} replay />
            </View>
          </ZoomView>
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.foot}
        contentContainerStyle={styles.footContent}
      >
        {note.caption ? <Handwriting center>{note.caption}</Handwriting> : null}
        <PictureActions note={note} size={size} />
      </ScrollView>
      <NoteSheet note={note} visible={choosing} onClose={() => setChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.black },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  facts: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stage: { flex: 1 },
  paper: { flex: 1, backgroundColor: colors.raised },
  foot: { flexGrow: 0, maxHeight: "55%" },
  footContent: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
