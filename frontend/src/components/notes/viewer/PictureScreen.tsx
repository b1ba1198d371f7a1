import type { ReactNode } from "react";

import { EmptyState, goBack, Screen } from "../../ui";
import { useNote, useNoteParam } from "../useNote";
import { PictureViewer } from "./PictureViewer";

export function PictureScreen(): ReactNode {
  const note = useNote(useNoteParam());
  if (note?.size) return <PictureViewer key={note.id} note={note} size={note.size} />;

  return (
    <Screen exit="close">
      {note !== undefined && (
        <EmptyState
          icon="photo"
          title="This note isn't here"
          message="It may have been unsent."
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
