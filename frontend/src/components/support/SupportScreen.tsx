import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { selectNoteNow } from "@/store/notes/selectors";
import type { SupportDraft } from "@/store/support/thunks";

import { EmptyState, goBack, Screen } from "../ui";
import { SupportForm } from "./SupportForm";

export function SupportScreen(): ReactNode {
  const { note: noteId } = useLocalSearchParams<{ note?: string }>();
  const note = useAppSelector((state) => (noteId ? selectNoteNow(state, noteId) : null));
  // Kept as it was, so that its author can't take it out of the report by unsending it.
  const [reported] = useState(note);
  const [sent, setSent] = useState<SupportDraft | null>(null);
  if (!sent) return <SupportForm reported={reported} onSent={setSent} />;

  const replyTo = sent.replyTo.trim();
  return (
    <Screen exit="back">
      <EmptyState
        title="Your message is sent"
        message={replyTo ? `Thank you. We'll write back to ${replyTo}.` : "Thank you for writing."}
        action={{ label: "Go back", onPress: goBack }}
      />
    </Screen>
  );
}
