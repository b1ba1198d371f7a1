import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { previewOf } from "@/domain/notes/words";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPair, selectPartnerName } from "@/store/notes/selectors";
import { selectFeaturedNote } from "@/store/notes/slice";
import { selectUnreadNote } from "@/store/unread/selectors";
import { radii } from "@/theme";

import { Tile } from "../ui";
import { Handwriting } from "./Handwriting";
import { NotePicture } from "./NotePicture";

const openThread = (): void => router.navigate("/notes");

export function LatestNoteTile(): ReactNode {
  const t = useTranslate();
  const note = useAppSelector(selectFeaturedNote);
  const sharing = useAppSelector(selectPair) !== null;
  const name = useAppSelector(selectPartnerName);
  const isUnread = useAppSelector(selectUnreadNote) !== null;

  // An unread note has a card of its own, further up.
  if (!note || isUnread) {
    const detail = sharing
      ? t("It lands on their widget|under: Leave a note")
      : t("Once you share|under: Leave a note. Once you share the app with your partner");
    return (
      <Tile
        eyebrow={t("Notes")}
        icon="note"
        title={t("Leave a note")}
        detail={detail}
        onPress={openThread}
      />
    );
  }

  const preview = previewOf(note, t);
  return (
    <Tile
      aria-label={t("Latest note from {name}: {preview}", { name, preview })}
      eyebrow={t("Notes")}
      icon="note"
      detail={t("From {name}|who sent a note", { name })}
      onPress={openThread}
    >
      {note.text ? (
        <Handwriting numberOfLines={3}>{note.text}</Handwriting>
      ) : (
        <View style={styles.picture}>
          <NotePicture note={note} />
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 88, borderRadius: radii.input, overflow: "hidden" },
});
