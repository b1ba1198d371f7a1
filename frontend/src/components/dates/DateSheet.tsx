import { type ReactNode, useState } from "react";

import { Banner, SaveOrDelete, Sheet } from "@/components/ui";
import { blankDateForm, dateFormOf, dateFormSchema } from "@/domain/milestones/dateForm";
import type { OwnDate } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectHasDate } from "@/store/dates/selectors";
import { addDate, deleteDate, editDate } from "@/store/dates/thunks";
import { selectToday } from "@/store/phone/slice";
import { selectWidgetConfig } from "@/store/records/selectors";
import { selectPartner } from "@/store/sharing/selectors";

import { DateFields } from "./DateFields";
import { PausedDateBanner } from "./PausedDateBanner";
import { MemoryLinks } from "../memories/MemoryLinks";

interface Props {
  /** Null for a new date. */
  own: OwnDate | null;
  onSaved: (id: string) => void;
  /** The sheet has closed and left the screen. */
  onGone: () => void;
}

export function DateSheet({ own, onSaved, onGone }: Props): ReactNode {
  const t = useTranslate();
  const { busy, run } = useCommand();
  const today = useAppSelector(selectToday);
  const { displayedDateId } = useAppSelector(selectWidgetConfig);
  const isShared = useAppSelector((state) => selectPartner(state) !== null);
  const isGone = useAppSelector((state) => own !== null && !selectHasDate(state, own.id));
  const [opened] = useState(() =>
    own ? dateFormOf(own, displayedDateId, today) : blankDateForm(today),
  );
  const [open, setOpen] = useState(true);
  const deleting = useCommand();
  const isDeletedElsewhere = isGone && open && !deleting.busy;
  const saved = isDeletedElsewhere ? null : own;
  const close = (): void => setOpen(false);

  const form = useForm({
    initialValues: opened,
    validationSchema: dateFormSchema,
    onSubmit: (values) => {
      const save = saved ? editDate(saved.id, opened, values) : addDate(values);
      run(save, msg("Your date wasn't saved. Try again."), (id) => {
        close();
        onSaved(id);
      });
    },
  });

  const deletion = saved && {
    label: t("Delete date"),
    question: isShared ? t("Delete this date for both of you?") : t("Delete this date?"),
    onConfirm: () =>
      deleting.run(deleteDate(saved.id), msg("Your date wasn't deleted. Try again."), close),
  };

  const footer = (
    <>
      {isDeletedElsewhere && (
        <Banner kind="warning" icon="trash" title={t("This date was deleted on the other phone")} />
      )}
      <SaveOrDelete
        label={isDeletedElsewhere ? t("Add it again|a date") : t("Save date")}
        busy={busy || deleting.busy}
        disabled={!open}
        onSave={form.handleSubmit}
        deletion={deletion}
      />
    </>
  );

  return (
    <Sheet
      visible={open}
      title={own ? t("Edit date") : t("New date")}
      unsaved={form.dirty}
      footer={footer}
      onClose={close}
      onHidden={onGone}
    >
      {saved && <PausedDateBanner own={saved} />}
      {saved && <MemoryLinks own={saved} />}
      <DateFields form={form} />
    </Sheet>
  );
}
