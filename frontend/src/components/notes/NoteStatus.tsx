import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "@/domain/calendar";
import type { NoteState } from "@/domain/notes/delivery";
import { isOpen, type Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectNoteState } from "@/store/notes/selectors";
import { retryNote } from "@/store/notes/send";
import { selectLocale, selectTimeZone, selectToday } from "@/store/phone/slice";
import { space } from "@/theme";

import { Button, Text } from "../ui";

interface Props {
  note: Note;
  own: boolean;
}

const STATE_WORDS: Record<NoteState, Message> = {
  sending: msg("Sending…|a note's state"),
  sent: msg("Sent|a note's state"),
  delivered: msg("Delivered|a note's state"),
  failed: msg("Failed|a note's state"),
  abandoned: msg("Not sent|a note's state"),
};

export function NoteStatus({ note, own }: Props): ReactNode {
  const t = useTranslate();
  const state = useAppSelector((all) => selectNoteState(all, note));
  const open = useAppSelector((all) => isOpen(note, selectToday(all)));
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector(selectTimeZone);
  const { run, busy } = useCommand();

  const date = (own || open) && note.opensOn && formatDay(note.opensOn, locale, "short");
  const facts = [
    formatTime(note.sentAt, locale, timeZone),
    date &&
      t(open ? "For {date}|a note that was sealed until then" : "Opens {date}|a sealed note", {
        date,
      }),
    own && t(STATE_WORDS[state]),
  ];
  return (
    <View style={styles.status}>
      <Text variant="caption" tone={state === "failed" ? "danger" : "muted"} style={styles.facts}>
        {facts.filter(Boolean).join(" · ")}
      </Text>
      {state === "failed" && (
        <Button
          compact
          variant="quiet"
          icon="refresh"
          label={t("Retry")}
          busy={busy}
          onPress={() => run(retryNote(note.id), msg("That note couldn't be sent. Try again."))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.sm },
  facts: { flexShrink: 1, paddingHorizontal: space.xs },
});
