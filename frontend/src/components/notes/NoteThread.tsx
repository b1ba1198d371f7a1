import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectJustSentId, selectThread } from "@/store/notes/selectors";
import { selectHasOlderNotes } from "@/store/notes/slice";
import { readOlderNotes } from "@/store/notes/thread";
import { space } from "@/theme";

import { NoteRow } from "./NoteRow";
import { NoteSheet } from "./NoteSheet";
import { ThreadBanners } from "./ThreadBanners";

/** A note that arrives shows at once, unless the user is reading further back. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 160 };

export function NoteThread(): ReactNode {
  const thread = useAppSelector(selectThread);
  const newestFirst = useMemo(() => [...thread].reverse(), [thread]);
  const hasOlder = useAppSelector(selectHasOlderNotes);
  const justSentId = useAppSelector(selectJustSentId);
  const { run } = useCommand();
  const list = useRef<FlatList<Note>>(null);
  const [sheet, setSheet] = useState<{ note: Note; visible: boolean } | null>(null);
  const open = useCallback((note: Note) => setSheet({ note, visible: true }), []);

  useEffect(() => {
    if (justSentId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSentId]);

  function readOlder(): void {
    if (hasOlder) run(readOlderNotes(), "Older notes couldn't be read. Scroll up to try again.");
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
      {sheet && <NoteSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  content: { paddingHorizontal: space.gutter },
});
