import { type ReactNode, useState } from "react";
import { object } from "yup";

import { type Day, plusDays } from "@/domain/calendar";
import { openingDayRule } from "@/domain/notes/rules";
import { useForm } from "@/hooks/useForm";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLaterToday, selectOpeningDay } from "@/store/notes/selectors";
import { draftEdited } from "@/store/notes/slice";
import { selectPartner } from "@/store/sharing/selectors";

import { Button, DayField, IconButton, Sheet, Text } from "../ui";

export function OpenLaterButton(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectOpeningDay);
  const today = useAppSelector(selectLaterToday);
  const knowsTheirDay = useAppSelector((state) => Boolean(selectPartner(state)?.timeZone));
  const tomorrow = plusDays(today, 1);
  const [visible, setVisible] = useState(false);

  function choose(opensOn: Day | null): void {
    dispatch(draftEdited({ opensOn }));
    setVisible(false);
  }

  const form = useForm({
    initialValues: { day: chosen ?? tomorrow },
    enableReinitialize: true,
    validationSchema: () => object({ day: openingDayRule(today) }),
    onSubmit: ({ day }) => choose(day),
  });

  return (
    <>
      <IconButton
        icon="clock"
        label={t("Open later|seal a note until a chosen day")}
        variant={chosen ? "quiet" : "plain"}
        tone={chosen ? "accent" : "secondary"}
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        title={t("Open later|seal a note until a chosen day")}
        onClose={() => setVisible(false)}
        footer={
          <>
            <Button label={t("Choose this day")} onPress={() => form.handleSubmit()} />
            {chosen && (
              <Button
                label={t("Open at once|don't seal the note")}
                variant="plain"
                onPress={() => choose(null)}
              />
            )}
          </>
        }
      >
        <Text tone="secondary">
          {t("Your next note stays sealed until this day, and is on their widget when they wake.")}
        </Text>
        <DayField
          label={t("Opens on|label of a sealed note's date field")}
          value={form.values.day}
          earliest={tomorrow}
          error={form.errors.day}
          onChange={(day) => void form.setFieldValue("day", day)}
        />
        {!knowsTheirDay && (
          <Text variant="caption" tone="muted">
            {t("If that day has already begun where they are, your note opens at once.")}
          </Text>
        )}
      </Sheet>
    </>
  );
}
