import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from "react";

import type { Note } from "@/domain/notes/note";
import { useTranslate } from "@/hooks/useTranslate";

import { Result } from "./Result";
import { SearchList } from "./SearchList";

interface Props {
  notes: readonly Note[];
  terms: readonly string[];
  isGrid: boolean;
  isComplete: boolean;
}

/** The list lays out every item that it is given, and one letter can match thousands of notes. */
const RESULTS_AT_A_TIME = 150;

const idOf = ({ id }: Note): string => id;
const kindOf = ({ kind }: Note): string => kind;

export function ResultList({ notes, terms, isGrid, isComplete }: Props): ReactNode {
  const t = useTranslate();
  const list = useRef<FlashListRef<Note>>(null);
  const [reached, setReached] = useState({ terms, count: RESULTS_AT_A_TIME });
  const count = reached.terms === terms ? reached.count : RESULTS_AT_A_TIME;
  const listed = useMemo(() => notes.slice(0, count), [notes, count]);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [terms]);

  const renderItem = useCallback<ListRenderItem<Note>>(
    ({ item }) => <Result note={item} terms={terms} isTile={isGrid} />,
    [terms, isGrid],
  );

  return (
    <SearchList
      ref={list}
      testID="results"
      heading={
        isComplete
          ? t("{count, plural, one {# note} other {# notes}}", { count: notes.length })
          : t("Searching…")
      }
      data={listed}
      numColumns={isGrid ? 3 : 1}
      keyExtractor={idOf}
      getItemType={kindOf}
      renderItem={renderItem}
      onEndReached={() => setReached({ terms, count: listed.length + RESULTS_AT_A_TIME })}
      onEndReachedThreshold={2}
    />
  );
}
