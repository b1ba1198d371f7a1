import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { object } from "yup";

import { nicknameRule } from "@/domain/sharing/inviteParts";
import { useCommand } from "@/hooks/useCommand";
import { editSelf } from "@/store/records/thunks";

import { Button, LinkRow, Sheet } from "../ui";
import { NicknameField } from "./NicknameField";

const RULES = object({ nickname: nicknameRule });

export function NicknameRow({ nickname }: { nickname: string }): ReactNode {
  const [editing, setEditing] = useState(false);
  const { busy, run } = useCommand();
  const close = (): void => setEditing(false);
  const form = useFormik({
    initialValues: { nickname },
    validationSchema: RULES,
    onSubmit: (values) => run(editSelf(RULES.cast(values)), "Your name couldn't be saved.", close),
  });

  function open(): void {
    form.resetForm({ values: { nickname } });
    setEditing(true);
  }

  return (
    <FormikProvider value={form}>
      <LinkRow icon="pencil" label="Your name" value={nickname} onPress={open} />
      <Sheet
        visible={editing}
        title="Change your name"
        unsaved={form.dirty}
        footer={<Button label="Save" busy={busy} onPress={() => form.handleSubmit()} />}
        onClose={close}
      >
        <NicknameField />
      </Sheet>
    </FormikProvider>
  );
}
