import type { ReactNode } from "react";

import { type Note, wordsOf } from "@/domain/notes/note";
import { useTranslate } from "@/hooks/useTranslate";

import { Banner } from "../ui";

interface Props {
  note: Note;
  message: string;
  onChange: (message: string) => void;
}

/** A note reaches support only as part of the message, where its reader can see and delete it. */
export function ReportBanner({ note, message, onChange }: Props): ReactNode {
  const t = useTranslate();
  const text = wordsOf(note);
  if (text === undefined) {
    return (
      <Banner
        icon="lock"
        title={t("We can't see this note")}
        message={t("A photo or a drawing isn't sent with a report. Tell us what it shows.")}
      />
    );
  }

  const quote = t("“{note}”|a quoted note", { note: text });
  return message.includes(quote) ? (
    <Banner
      icon="note"
      title={note.caption ? t("The caption is in your message") : t("The note is in your message")}
      message={t("Delete it there if you'd rather not send it.")}
    />
  ) : (
    <Banner
      icon="lock"
      title={t("We can't see this note")}
      message={
        note.caption
          ? t(
              "A photo isn't sent with a report. Tell us what it shows, and add its caption if you like.",
            )
          : t("It reaches us only if you add it to your message.")
      }
      action={{
        label: note.caption ? t("Add the caption") : t("Add the note"),
        onPress: () => onChange(`${message}\n\n${quote}`.trim()),
      }}
    />
  );
}
