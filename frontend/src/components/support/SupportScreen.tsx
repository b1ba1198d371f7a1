import { type ReactNode, useState } from "react";

import type { SupportDraft } from "@/store/support/thunks";

import { EmptyState, goBack, Screen } from "../ui";
import { SupportForm } from "./SupportForm";

export function SupportScreen(): ReactNode {
  const [sent, setSent] = useState<SupportDraft | null>(null);
  if (!sent) return <SupportForm onSent={setSent} />;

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
