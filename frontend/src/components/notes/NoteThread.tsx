import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { selectJustSentId, selectThread } from "@/store/notes/selectors";
import { selectHasOlderNotes } from "@/store/notes/slice";
import { readOlderNotes } from "@/store/notes/thread";
import { space } from "@/theme";

import { NoteRow } from "./NoteRow";
import { ThreadBanners } from "./ThreadBanners";
import { useNoteOpener } from "./useNoteOpener";

/** A note that arrives shows at once, unless the user is reading further back. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 160 };

export function NoteThread(): ReactNode {
  const thread = useAppSelector(selectThread);
  const newestFirst = useMemo(() => [...thread].reverse(), [thread]);
  const hasOlder = useAppSelector(selectHasOlderNotes);
  const justSentId = useAppSelector(selectJustSentId);
  const { run } = useCommand();
  const list = useRef<FlatList<Note>>(null);
  const { open, sheet } = useNoteOpener();

  useEffect(() => {
    if (justSentId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSentId]);

  function readOlder(): void {
    if (hasOlder)
      run(readOlderNotes(), msg("Older notes couldn't be read. Scroll up to try again."));
  }

  return (
    <View style={styles.fill}>
      <ThreadBanners onOpen={open} />
      {/* Inverted, so that older notes are appended. FlashList can only put them in front, and then lays every row out again. */}
      <FlatList
        ref={list}
        testID="thread"
        tabIndex={0}
        inverted
        data={newestFirst}
        renderItem={({ item, index }) => (
          <NoteRow note={item} previous={newestFirst[index + 1]} onOpen={open} />
        )}
        windowSize={7}
        maintainVisibleContentPosition={KEEP_PLACE}
        onEndReached={readOlder}
        onEndReachedThreshold={3}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  content: { paddingHorizontal: space.gutter },
});
