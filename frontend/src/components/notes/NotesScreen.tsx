import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectHasNotes, selectPair, selectPartnerName } from "@/store/notes/selectors";
import { selectNotesStatus } from "@/store/notes/slice";
import { openNotes } from "@/store/notes/thread";

import { Afterwards, Button, EmptyState, IconButton, Screen, Spinner } from "../ui";
import { Composer } from "./Composer";
import { NoteThread } from "./NoteThread";

export function NotesScreen(): ReactNode {
  const t = useTranslate();
  const status = useAppSelector(selectNotesStatus);
  const sharing = useAppSelector(selectPair) !== null;
  const name = useAppSelector(selectPartnerName);
  const hasNotes = useAppSelector(selectHasNotes);
  const { run, busy } = useCommand();
  const share = { label: t("Share with your partner"), onPress: () => router.navigate("/share") };

  if (status === "loading") {
    return (
      <Screen title={t("Notes")} contentStyle={styles.centred}>
        <Spinner label={t("Reading your notes")} size="large" />
      </Screen>
    );
  }

  if (status === "failed") {
    const retry = {
      label: t("Try again"),
      busy,
      onPress: () => run(openNotes(), msg("Your notes couldn't be read just now.")),
    };
    return (
      <Screen title={t("Notes")}>
        <EmptyState
          icon="warning"
          title={t("Your notes couldn't be read just now")}
          message={t("Nothing has been lost.")}
          action={retry}
        />
      </Screen>
    );
  }

  if (hasNotes) {
    const footer = sharing ? <Composer /> : <Button {...share} />;
    const search = (
      <IconButton
        icon="search"
        label={t("Find a note")}
        onPress={() => router.navigate("/search")}
      />
    );
    return (
      <Screen title={t("Notes")} action={search} scroll={false} footer={footer}>
        <Afterwards>
          <NoteThread />
        </Afterwards>
      </Screen>
    );
  }

  return (
    <Screen title={t("Notes")} footer={sharing && <Composer />}>
      {sharing ? (
        <EmptyState
          title={t("Leave the first note")}
          message={t("{name} will find it on the Notes widget.|your note", { name })}
        />
      ) : (
        <EmptyState
          title={t("A note on their Home Screen")}
          message={t(
            "Share your counter, and a few words, a drawing or a photo land on each other's widget.",
          )}
          action={share}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: "center" } });
