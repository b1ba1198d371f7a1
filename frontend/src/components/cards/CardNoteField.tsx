import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Field, Text } from "@/components/ui";
import type { CardNote } from "@/domain/cards/card";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { ChoiceStrip } from "./ChoiceStrip";

interface Props {
  notes: readonly CardNote[];
  /** A note's id. */
  value: string | null;
  onChange: (noteId: string | null) => void;
}

export function CardNoteField({ notes, value, onChange }: Props): ReactNode {
  const t = useTranslate();
  const noNote: CardNote = { id: "", text: t("No note"), author: "" };
  const chosen = notes.find(({ id }) => id === value) ?? noNote;
  const hint =
    notes.length > 0
      ? t("Anyone who sees the card can read it.")
      : t("Put a heart on one of this year's notes, and you can add it here.");

  return (
    <Field label={t("A hearted note")} hint={hint}>
      {notes.length > 0 && (
        <ChoiceStrip
          label={t("A hearted note")}
          items={[noNote, ...notes]}
          chosenId={chosen.id}
          spoken={({ text }) => text}
          onChoose={({ id }) => onChange(id || null)}
        >
          {(note) => (
            <View style={[styles.note, note.id === noNote.id && styles.none]}>
              <Text variant="detail" numberOfLines={3}>
                {note.text}
              </Text>
            </View>
          )}
        </ChoiceStrip>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  note: { width: 168, minHeight: 88, justifyContent: "center", padding: space.md },
  none: { width: "auto" },
});
