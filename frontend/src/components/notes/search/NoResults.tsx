import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { NoteFilter } from "@/domain/notes/search";
import { useTranslate } from "@/hooks/useTranslate";

import { EmptyState, Spinner } from "../../ui";

interface Props {
  filter: NoteFilter;
  hasTerms: boolean;
  isComplete: boolean;
  retry: (() => void) | null;
}

type Words = ComponentProps<typeof EmptyState>;

const NONE_YET: Record<NoteFilter, Words> = {
  all: {
    icon: "note",
    title: "Nothing to find yet",
    message: "Notes show here once they're open.",
  },
  hearted: {
    icon: "heart",
    title: "No hearts yet",
    message: "Put a heart on a note, and it's kept here.",
  },
  photos: {
    icon: "photo",
    title: "No photos yet",
    message: "The photos you send each other gather here.",
  },
  drawings: {
    icon: "brush",
    title: "No drawings yet",
    message: "What you draw for each other gathers here.",
  },
};

export function NoResults(props: Props): ReactNode {
  const t = useTranslate();
  const isReading = !props.isComplete && !props.retry;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centred}
    >
      {isReading ? (
        <Spinner label={t("Searching your notes")} size="large" />
      ) : (
        <EmptyState {...wordsFor(props)} />
      )}
    </ScrollView>
  );
}

function wordsFor({ filter, hasTerms, retry }: Props): Words {
  if (retry) {
    return {
      icon: "warning",
      title: "Your notes couldn't be searched",
      message: "Nothing has been lost.",
      action: { label: "Try again", onPress: retry },
    };
  }
  if (!hasTerms) return NONE_YET[filter];
  const message =
    filter === "all"
      ? "Try fewer words, or part of one."
      : "Try fewer words, or look in all notes.";
  return { icon: "search", title: "No note says that", message };
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });
