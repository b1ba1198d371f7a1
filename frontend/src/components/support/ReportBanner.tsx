import type { ReactNode } from "react";

import type { Note } from "@/domain/notes/note";

import { Banner } from "../ui";

interface Props {
  note: Note;
  message: string;
  onChange: (message: string) => void;
}

/** A note reaches support only as part of the message, where its reader can see and delete it. */
export function ReportBanner({ note: { text }, message, onChange }: Props): ReactNode {
  if (text === undefined) {
    return (
      <Banner
        icon="lock"
        title="We can't see this note"
        message="A photo or a drawing isn't sent with a report. Tell us what it shows."
      />
    );
  }

  const quote = `“${text}”`;
  return message.includes(quote) ? (
    <Banner
      icon="note"
      title="The note is in your message"
      message="Delete it there if you'd rather not send it."
    />
  ) : (
    <Banner
      icon="lock"
      title="We can't see this note"
      message="It reaches us only if you add it to your message."
      action={{ label: "Add the note", onPress: () => onChange(`${message}\n\n${quote}`.trim()) }}
    />
  );
}
