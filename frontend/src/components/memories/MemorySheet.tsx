import { type ReactNode, useState } from "react";

import type { MemorySubject } from "@/domain/memories/memoryDays";
import { memoryTextRule } from "@/domain/memories/memoryForm";
import { TEXT_LIMITS } from "@/domain/records/limits";
import type { Memory } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectMemoryPhoto } from "@/store/memories/selectors";
import { deleteMemory, type MemoryForm, saveMemory } from "@/store/memories/thunks";

import { SaveOrDelete, Sheet, TextField } from "../ui";
import { MemoryPhotoField } from "./MemoryPhotoField";

interface Props {
  subject: MemorySubject;
  /** Null for a new one. */
  memory: Memory | null;
  onClosed: () => void;
}

/** Mount it to open it, so that each edit starts from the memory as it stands. */
export function MemorySheet({ subject, memory, onClosed }: Props): ReactNode {
  const t = useTranslate();
  const { busy, run } = useCommand();
  const [open, setOpen] = useState(true);
  const [old] = useState(memory);
  const oldPhoto = useAppSelector((state) => selectMemoryPhoto(state, old));
  // Outside the form, which would copy and compare a picked photo's bytes at each keystroke.
  const [photo, setPhoto] = useState<MemoryForm["photo"]>(oldPhoto);
  const preparing = useCommand();
  const isPhotoChanged = photo ? !("id" in photo) : oldPhoto !== null;
  const close = (): void => setOpen(false);

  const form = useForm({
    initialValues: { text: old?.text ?? "" },
    validationSchema: memoryTextRule(photo !== null),
    onSubmit: ({ text }) =>
      run(
        saveMemory(subject, { text, photo }, old),
        msg("Your memory wasn't saved. Try again."),
        close,
      ),
  });

  const deletion = old && {
    label: t("Delete memory"),
    question: t("Delete your memory for good?"),
    onConfirm: () => run(deleteMemory(old), msg("Your memory wasn't deleted. Try again."), close),
  };

  return (
    <Sheet
      visible={open}
      title={t("Your memory")}
      unsaved={form.dirty || isPhotoChanged}
      onClose={close}
      onHidden={onClosed}
      footer={
        <SaveOrDelete
          label={t("Save memory")}
          busy={busy}
          disabled={!open || preparing.busy}
          onSave={form.handleSubmit}
          deletion={deletion}
        />
      }
    >
      <TextField
        label={t("What happened")}
        placeholder={t("Where you were, what was said, what made you laugh")}
        multiline
        numberOfLines={5}
        limit={TEXT_LIMITS.memory}
        value={form.values.text}
        error={form.submitCount > 0 ? form.errors.text : undefined}
        onChangeText={(text) => void form.setFieldValue("text", text)}
      />
      <MemoryPhotoField photo={photo} preparing={preparing} onChange={setPhoto} />
    </Sheet>
  );
}
