import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasOlderNotes, selectThread } from "@/store/notes/selectors";
import { readOlderNotes } from "@/store/notes/thread";
import { selectMemberId } from "@/store/records/selectors";
import { space } from "@/theme";

import { useSize } from "../ui";
import { NoteRow } from "./NoteRow";
import { NoteSheet } from "./NoteSheet";
import { ThreadBanners } from "./ThreadBanners";

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function NoteThread(): ReactNode {
  const notes = useAppSelector(selectThread);
  const hasOlder = useAppSelector(selectHasOlderNotes);
  const self = useAppSelector(selectMemberId);
  const { run } = useCommand();
  const list = useRef<FlashListRef<Note>>(null);
  const [size, onLayout] = useSize();
  const [sheet, setSheet] = useState<{ note: Note; visible: boolean } | null>(null);
  const open = useCallback((note: Note) => setSheet({ note, visible: true }), []);

  // Sending a note, or the keyboard taking half the room, brings the end back into view.
  const last = notes.at(-1);
  const justSent = last?.author === self ? last.id : null;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd({ animated: false });
  }, [justSent]);
  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [size?.height]);

  function readOlder(): void {
    if (hasOlder) run(readOlderNotes(), "Older notes couldn't be read. Scroll up to try again.");
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ThreadBanners onOpen={open} />
      <FlashList
        ref={list}
        testID="thread"
        data={notes}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <NoteRow note={item} previous={notes[index - 1]} onOpen={open} />
        )}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={readOlder}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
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
