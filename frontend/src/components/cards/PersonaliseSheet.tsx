import type { ReactNode } from "react";

import { Button, Sheet, TextField } from "@/components/ui";
import type { CardNote, CardPhoto } from "@/domain/cards/card";
import { oneLine } from "@/domain/oneLine";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { FIELD_RULES } from "@/domain/records/rules";
import { useForm } from "@/hooks/useForm";
import { useTranslate } from "@/hooks/useTranslate";

import { CardNoteField } from "./CardNoteField";
import { CardPhotoField } from "./CardPhotoField";

/** What the user has put on a card. */
export interface Touches {
  photo: CardPhoto | null;
  line: string;
  noteId: string | null;
}

interface Props {
  visible: boolean;
  touches: Touches;
  photos: readonly CardPhoto[];
  /** Left out for a style that has no place for a note. */
  notes?: readonly CardNote[];
  busy: boolean;
  onApply: (touches: Touches) => void;
  onClose: () => void;
}

const RULES = FIELD_RULES.cards.pick(["line"]);

export function PersonaliseSheet({
  visible,
  touches,
  photos,
  notes,
  busy,
  onApply,
  onClose,
}: Props): ReactNode {
  const t = useTranslate();
  const form = useForm({
    initialValues: touches,
    enableReinitialize: true,
    validationSchema: RULES,
    onSubmit: (values) => onApply({ ...values, line: oneLine(values.line) }),
  });

  return (
    <Sheet
      visible={visible}
      title={t("Make it yours|title of the sheet that personalises a card")}
      unsaved={form.dirty}
      onClose={onClose}
      onHidden={() => form.resetForm()}
      footer={
        <Button label={t("Update the card")} busy={busy} onPress={() => form.handleSubmit()} />
      }
    >
      <CardPhotoField
        photos={photos}
        value={form.values.photo}
        onChange={(photo) => void form.setFieldValue("photo", photo)}
      />
      <TextField
        label={t("A line of your own")}
        placeholder={t("Still my favourite person|an example caption, at most 30 characters")}
        returnKeyType="done"
        limit={TEXT_LIMITS.cardLine}
        value={form.values.line}
        error={form.errors.line}
        onChangeText={form.handleChange("line")}
      />
      {notes && (
        <CardNoteField
          notes={notes}
          value={form.values.noteId}
          onChange={(id) => void form.setFieldValue("noteId", id)}
        />
      )}
    </Sheet>
  );
}
