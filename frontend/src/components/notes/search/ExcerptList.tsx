import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Note, NoteRef } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { type Excerpt, type PageCache, readExcerpt } from "@/store/notes/search";
import { selectNotesRevision } from "@/store/notes/slice";
import { selectStorageId } from "@/store/records/selectors";
import { space } from "@/theme";

import { useBottomInset } from "../../ui";
import { NoteRow } from "../NoteRow";
import { useNoteOpener } from "../useNoteOpener";

interface Props {
  target: NoteRef;
}

/** Starts with the pages around one note, however old, and reads on in whichever way it is scrolled. */
export function ExcerptList({ target }: Props): ReactNode {
  const revision = useAppSelector(selectNotesRevision);
  const storageId = useAppSelector(selectStorageId);
  const paddingBottom = useBottomInset() + space.xxl;
  const { open, sheet } = useNoteOpener();
  const { run } = useCommand();
  const list = useRef<FlashListRef<Note>>(null);
  const [cache] = useState<PageCache<Note>>(() => new Map());
  const [first, setFirst] = useState(target.stamp);
  const [last, setLast] = useState(target.stamp);
  const [excerpt, setExcerpt] = useState<Excerpt>();
  const [isPlaced, setIsPlaced] = useState(false);

  useEffect(() => {
    if (!storageId) return;
    run(
      readExcerpt({ first, last }, cache),
      msg("These notes couldn't be read. Try again."),
      setExcerpt,
    );
  }, [run, cache, first, last, revision, storageId]);

  if (!excerpt) return null;
  const { notes, hasOlder, hasNewer } = excerpt;
  // By stamp, so that a note that has been unsent since still has a place.
  const index = Math.max(
    0,
    notes.findLastIndex(({ stamp }) => stamp <= target.stamp),
  );

  async function centreTarget(): Promise<void> {
    await list.current?.scrollToIndex({ index, animated: false, viewPosition: 0.4 });
    setIsPlaced(true);
  }

  return (
    <View style={[styles.fill, !isPlaced && styles.unseen]}>
      <FlashList
        ref={list}
        testID="excerpt"
        data={notes}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index: at }) => (
          <NoteRow
            note={item}
            previous={notes[at - 1]}
            highlighted={item.id === target.id}
            onOpen={open}
          />
        )}
        initialScrollIndex={index}
        onLoad={() => void centreTarget()}
        onStartReached={() => hasOlder && setFirst(notes[0]?.stamp ?? first)}
        onEndReached={() => hasNewer && setLast(notes.at(-1)?.stamp ?? last)}
        onStartReachedThreshold={1}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom }}
      />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: { opacity: 0 } });
