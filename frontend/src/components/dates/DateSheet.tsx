import { useFormik } from "formik";
import { type ReactNode, useState } from "react";

import { Button, Sheet, Text } from "@/components/ui";
import { blankDateForm, dateFormOf, dateFormSchema } from "@/domain/milestones/dateForm";
import type { OwnDate } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { addDate, deleteDate, editDate } from "@/store/dates/thunks";
import { selectToday } from "@/store/phone/slice";
import { selectWidgetConfig } from "@/store/records/selectors";
import { selectPartner } from "@/store/sharing/selectors";

import { DateFields } from "./DateFields";
import { PausedDateBanner } from "./PausedDateBanner";

interface Props {
  /** Null for a new date. */
  own: OwnDate | null;
  onSaved: (id: string) => void;
  /** The sheet has closed and left the screen. */
  onGone: () => void;
}

export function DateSheet({ own, onSaved, onGone }: Props): ReactNode {
  const { busy, run } = useCommand();
  const today = useAppSelector(selectToday);
  const { displayedDateId } = useAppSelector(selectWidgetConfig);
  const isShared = useAppSelector((state) => selectPartner(state) !== null);
  const [opened] = useState(() => (own ? dateFormOf(own, displayedDateId) : blankDateForm(today)));
  const [open, setOpen] = useState(true);
  const [deleting, setDeleting] = useState(false);
  const close = (): void => setOpen(false);

  const form = useFormik({
    initialValues: opened,
    validationSchema: dateFormSchema,
    onSubmit: (values) => {
      const save = own ? editDate(own.id, opened, values) : addDate(values);
      run(save, "Your date wasn't saved. Try again.", (id) => {
        close();
        onSaved(id);
      });
    },
  });

  const footer =
    own && deleting ? (
      <>
        <Text role="alert" variant="strong" center>
          {isShared ? "Delete this date for both of you?" : "Delete this date?"}
        </Text>
        <Button label="Keep it" variant="quiet" onPress={() => setDeleting(false)} />
        <Button
          label="Delete"
          variant="destructive"
          busy={busy}
          onPress={() => run(deleteDate(own.id), "Your date wasn't deleted. Try again.", close)}
        />
      </>
    ) : (
      <Button label="Save date" busy={busy} disabled={!open} onPress={form.handleSubmit} />
    );

  return (
    <Sheet
      visible={open}
      title={own ? "Edit date" : "New date"}
      unsaved={form.dirty}
      footer={footer}
      onClose={close}
      onHidden={onGone}
    >
      {own && <PausedDateBanner id={own.id} />}
      <DateFields form={form} />
      {own && !deleting && (
        <Button
          label="Delete date"
          icon="trash"
          variant="destructive"
          onPress={() => setDeleting(true)}
        />
      )}
    </Sheet>
  );
}
