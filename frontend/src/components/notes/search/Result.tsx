import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Text as Span, StyleSheet, View } from "react-native";

import { hasFile, type Note, wordsOf } from "@/domain/notes/note";
import { threadRoute } from "@/domain/notes/routes";
import { markMatches } from "@/domain/notes/search";
import { spokenNote } from "@/domain/notes/words";
import { oneLine } from "@/domain/oneLine";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, radii, space } from "@/theme";

import { ITEM_PADDING } from "./SearchList";
import { Thumbnail } from "./Thumbnail";
import { Text, Touchable } from "../../ui";
import { Handwriting } from "../Handwriting";
import { Hearts } from "../Hearts";
import { useAuthorName } from "../useAuthorName";
import { useSentDay } from "../useSentDay";

interface Props {
  note: Note;
  terms: readonly string[];
  /** Only the picture, for a grid. */
  isTile: boolean;
}

export const Result = memo(function Result({ note, terms, isTile }: Props): ReactNode {
  const t = useTranslate();
  const author = useAuthorName(note);
  const day = useSentDay(note);
  const words = wordsOf(note);

  const tile = (): ReactNode => (
    <>
      <Thumbnail note={note} />
      <Hearts note={note} style={styles.badge} />
    </>
  );
  const row = (): ReactNode => (
    <>
      <View style={styles.words}>
        <View style={styles.facts}>
          <Text
            variant="caption"
            tone="secondary"
            style={styles.author}
          >{`${author} · ${day}`}</Text>
          <Hearts note={note} />
        </View>
        {words ? (
          <Handwriting style={styles.text}>
            {markMatches(oneLine(words), terms).map(({ text, isMatch }, index) =>
              isMatch ? (
                <Span key={index} testID="match" style={styles.match}>
                  {text}
                </Span>
              ) : (
                text
              ),
            )}
          </Handwriting>
        ) : null}
      </View>
      {hasFile(note.kind) && (
        <View style={[styles.tile, styles.small]}>
          <Thumbnail note={note} />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.item}>
      <Touchable
        aria-label={`${spokenNote(note, author, t)}, ${day}`}
        onPress={() => router.navigate(threadRoute(note))}
        style={isTile ? styles.tile : styles.row}
      >
        {isTile ? tile() : row()}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { padding: ITEM_PADDING },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.xs },
  facts: { flexDirection: "row", alignItems: "center", gap: space.sm },
  author: { flexShrink: 1 },
  text: { fontSize: 22, lineHeight: 27 },
  match: { color: colors.gold, textDecorationLine: "underline" },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.input,
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
  small: { width: 56 },
  badge: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overPhoto,
  },
});
