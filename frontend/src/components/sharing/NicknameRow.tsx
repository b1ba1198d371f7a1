import { FormikProvider } from "formik";
import { type ReactNode, useState } from "react";
import { object } from "yup";

import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { editSelf } from "@/store/records/thunks";

import { Button, LinkRow, Sheet } from "../ui";
import { NicknameField } from "./NicknameField";

const RULES = object({ nickname: nicknameRule });

export function NicknameRow({ nickname }: { nickname: string }): ReactNode {
  const t = useTranslate();
  const [editing, setEditing] = useState(false);
  const { busy, run } = useCommand();
  const close = (): void => setEditing(false);
  const form = useForm({
    initialValues: { nickname },
    validationSchema: RULES,
    onSubmit: (values) =>
      run(editSelf(RULES.cast(values)), msg("Your name couldn't be saved."), close),
  });

  function open(): void {
    form.resetForm({ values: { nickname } });
    setEditing(true);
  }

  return (
    <FormikProvider value={form}>
      <LinkRow icon="pencil" label={t("Your name")} value={nickname} onPress={open} />
      <Sheet
        visible={editing}
        title={t("Change your name")}
        unsaved={form.dirty}
        footer={<Button label={t("Save")} busy={busy} onPress={() => form.handleSubmit()} />}
        onClose={close}
      >
        <NicknameField />
      </Sheet>
    </FormikProvider>
  );
}
