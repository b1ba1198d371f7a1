import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { NoteFilter } from "@/domain/notes/search";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg, type Translate } from "@/locales";

import { EmptyState, type IconName, Spinner } from "../../ui";

interface Props {
  filter: NoteFilter;
  hasTerms: boolean;
  isComplete: boolean;
  retry: (() => void) | null;
}

type Words = ComponentProps<typeof EmptyState>;

const NONE_YET: Record<NoteFilter, { icon: IconName; title: Message; message: Message }> = {
  all: {
    icon: "note",
    title: msg("Nothing to find yet"),
    message: msg("Notes show here once they're open."),
  },
  hearted: {
    icon: "heart",
    title: msg("No hearts yet"),
    message: msg("Put a heart on a note, and it's kept here."),
  },
  photos: {
    icon: "photo",
    title: msg("No photos yet"),
    message: msg("The photos you send each other gather here."),
  },
  drawings: {
    icon: "brush",
    title: msg("No drawings yet"),
    message: msg("What you draw for each other gathers here."),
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
        <EmptyState {...wordsFor(props, t)} />
      )}
    </ScrollView>
  );
}

function wordsFor({ filter, hasTerms, retry }: Props, t: Translate): Words {
  if (retry) {
    return {
      icon: "warning",
      title: t("Your notes couldn't be searched"),
      message: t("Nothing has been lost."),
      action: { label: t("Try again"), onPress: retry },
    };
  }
  if (!hasTerms) {
    const { icon, title, message } = NONE_YET[filter];
    return { icon, title: t(title), message: t(message) };
  }
  const message =
    filter === "all"
      ? t("Try fewer words, or part of one.")
      : t("Try fewer words, or look in all notes.");
  return { icon: "search", title: t("No note says that|a search found nothing"), message };
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });
