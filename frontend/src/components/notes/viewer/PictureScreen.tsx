import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { EmptyState, goBack, Screen } from "../../ui";
import { useNote, useNoteParam } from "../useNote";
import { PictureViewer } from "./PictureViewer";

export function PictureScreen(): ReactNode {
  const t = useTranslate();
  const note = useNote(useNoteParam());
  if (note?.size) return <PictureViewer key={note.id} note={note} size={note.size} />;

  return (
    <Screen exit="close">
      {note !== undefined && (
        <EmptyState
          icon="photo"
          title={t("This note isn't here")}
          message={t("It may have been unsent.|a note")}
          action={{ label: t("Go back"), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
