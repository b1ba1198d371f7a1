import { type ReactNode, useState } from "react";

import { useTranslate } from "@/hooks/useTranslate";
import type { SupportDraft } from "@/store/support/thunks";

import { useNote, useNoteParam } from "../notes/useNote";
import { EmptyState, goBack, Screen } from "../ui";
import { SupportForm } from "./SupportForm";

export function SupportScreen(): ReactNode {
  const t = useTranslate();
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
        title={t("Your message is sent")}
        message={
          replyTo
            ? t("Thank you. We'll write back to {email}.", { email: replyTo })
            : t("Thank you for writing.")
        }
        action={{ label: t("Go back"), onPress: goBack }}
      />
    </Screen>
  );
}
