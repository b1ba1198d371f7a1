import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { isOpen, type Note } from "@/domain/notes/note";
import { ANNOUNCEMENTS, spokenNote } from "@/domain/notes/words";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectFeaturedNote } from "@/store/notes/slice";
import { selectLocale, selectToday } from "@/store/phone/slice";
import { colors, radii, sizes, space, useAccent, withAlpha } from "@/theme";

import { Icon, Mark, Text, Touchable } from "../ui";
import { Hearts } from "./Hearts";
import { NoteBody } from "./NoteBody";
import { useAuthorName } from "./useAuthorName";

interface Props {
  note: Note;
  own: boolean;
  onPress: () => void;
}

export function NoteBubble({ note, own, onPress }: Props): ReactNode {
  const t = useTranslate();
  const accent = useAccent();
  const author = useAuthorName(note);
  const locale = useAppSelector(selectLocale);
  const sealed = useAppSelector((state) => !own && !isOpen(note, selectToday(state)));
  const featured = useAppSelector((state) => selectFeaturedNote(state)?.id === note.id);

  if (note.kind === "tug" || sealed) {
    const words = note.opensOn
      ? t("Opens on {date}|a sealed note", { date: formatDay(note.opensOn, locale) })
      : t(ANNOUNCEMENTS.tug);
    return (
      <View
        accessible
        role="group"
        aria-label={`${author}: ${words}`}
        style={[styles.bubble, styles.outlined, { borderColor: withAlpha(accent.shape, 0.45) }]}
      >
        {sealed ? <Icon name="mail" size={20} tone="accent" /> : <Mark size={28} />}
        <Text variant="label" style={styles.words}>
          {words}
        </Text>
      </View>
    );
  }

  const backgroundColor = own && note.kind === "text" ? accent.gradient[1] : colors.raised;
  return (
    <Touchable
      aria-label={spokenNote(note, author, t)}
      onPress={onPress}
      style={[
        styles.bubble,
        note.kind === "text" && [styles.padded, own ? styles.ownTail : styles.theirTail],
        { backgroundColor },
      ]}
    >
      <NoteBody note={note} replay={featured} />
      <Hearts note={note} style={[styles.hearts, own ? styles.ownHearts : styles.theirHearts]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.target,
    maxWidth: "84%",
    minHeight: sizes.target,
    justifyContent: "center",
    borderRadius: radii.card,
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  ownTail: { borderBottomRightRadius: space.xs },
  theirTail: { borderBottomLeftRadius: space.xs },
  outlined: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  hearts: {
    position: "absolute",
    top: -10,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  ownHearts: { left: -10 },
  theirHearts: { right: -10 },
});
