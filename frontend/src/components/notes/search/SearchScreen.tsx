import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { matchingNotes, type NoteFilter, searchTerms } from "@/domain/notes/search";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectToday } from "@/store/phone/slice";
import { space } from "@/theme";

import { MonthList } from "./MonthList";
import { NoResults } from "./NoResults";
import { ResultList } from "./ResultList";
import { SearchField } from "./SearchField";
import { useSearchIndex } from "./useSearchIndex";
import { Chip, Options, Screen } from "../../ui";

const FILTERS: [NoteFilter, Message][] = [
  ["all", msg("All|filter: all notes")],
  ["hearted", msg("Hearted|filter: notes with a heart")],
  ["photos", msg("Photos")],
  ["drawings", msg("Drawings")],
];

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const { entries, isComplete, retry } = useSearchIndex();
  const today = useAppSelector(selectToday);
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<NoteFilter>("all");
  const query = useDeferredValue(typed);
  const terms = useMemo(() => searchTerms(query), [query]);
  const notes = useMemo(
    () => matchingNotes(entries, terms, filter, today),
    [entries, terms, filter, today],
  );

  function results(): ReactNode {
    if (retry || notes.length === 0)
      return (
        <NoResults
          filter={filter}
          hasTerms={terms.length > 0}
          isComplete={isComplete}
          retry={retry}
        />
      );
    if (filter === "all" && terms.length === 0) return <MonthList notes={notes} />;
    const isGrid = filter === "photos" || filter === "drawings";
    return (
      <ResultList
        key={filter}
        notes={notes}
        terms={terms}
        isGrid={isGrid}
        isComplete={isComplete}
      />
    );
  }

  return (
    <Screen scroll={false}>
      <View style={styles.controls}>
        <SearchField value={typed} onChange={setTyped} />
        <Options label={t("Show|names the filters of a search")} scroll>
          {FILTERS.map(([name, label]) => (
            <Chip
              key={name}
              label={t(label)}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </Options>
      </View>
      {results()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
