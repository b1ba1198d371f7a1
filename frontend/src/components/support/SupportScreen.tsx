import { type ReactNode, useState } from "react";

import type { SupportDraft } from "@/store/support/thunks";

import { useNote, useNoteParam } from "../notes/useNote";
import { EmptyState, goBack, Screen } from "../ui";
import { SupportForm } from "./SupportForm";

export function SupportScreen(): ReactNode {
  const note = useNote(useNoteParam());
  // Kept as it was, so that its author can't take it out of the report by unsending it.
  const [reported, setReported] = useState(note);
  if (reported === undefined && note !== undefined) setReported(note);
  const [sent, setSent] = useState<SupportDraft | null>(null);
  if (reported === undefined) return <Screen exit="back">{null}</Screen>;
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
