import { type ReactNode, useState } from "react";

import type { Counter } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { editCounter } from "@/store/records/thunks";
import { selectPartnerId } from "@/store/sharing/selectors";

import { Button, Sheet } from "../ui";
import { LabelField } from "./LabelField";
import { StartDateField } from "./StartDateField";
import { useCounterForm } from "./useCounterForm";

interface Props {
  counter: Counter;
  onClosed: () => void;
}

/** Mount it to open it, so that each edit starts from the counter as it stands. */
export function EditCounterSheet({ counter, onClosed }: Props): ReactNode {
  const t = useTranslate();
  const isShared = useAppSelector(selectPartnerId) !== null;
  const { busy, run } = useCommand();
  const [visible, setVisible] = useState(true);
  const [before] = useState({ startDate: counter.startDate, label: counter.label });
  const close = (): void => setVisible(false);

  const form = useCounterForm(before, ({ startDate, label }) => {
    // An untouched field is left alone, or it would undo the partner's change to it.
    const changed = {
      ...(startDate !== before.startDate && { startDate }),
      ...(label !== before.label && { label }),
    };
    run(editCounter(changed), msg("Couldn't save your counter. Try again."), close);
  });

  return (
    <Sheet
      visible={visible}
      title={t("Your counter")}
      unsaved={form.dirty}
      onClose={close}
      onHidden={onClosed}
      footer={<Button label={t("Save")} busy={busy} onPress={form.handleSubmit} />}
    >
      <StartDateField
        form={form}
        hint={isShared ? t("Changes show on both your phones.") : undefined}
      />
      <LabelField form={form} />
    </Sheet>
  );
}
