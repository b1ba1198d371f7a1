import type { FormikProps } from "formik";
import type { ReactNode } from "react";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Chip, DayField, Field, Group, Options, SwitchRow, TextField } from "@/components/ui";
import type { DateForm } from "@/domain/milestones/dateForm";
import { TEXT_LIMITS } from "@/domain/records/limits";
import type { DateKind } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { selectAllowance } from "@/store/plus/selectors";

interface Props {
  form: FormikProps<DateForm>;
}

const KINDS = [
  { value: "anniversary", label: "Anniversary" },
  { value: "countdown", label: "Countdown" },
  { value: "milestone", label: "Milestone" },
] as const;

const KIND_WORDS: Record<DateKind, { hint: string; example: string }> = {
  anniversary: { hint: "Comes round every year.", example: "Our first kiss" },
  birthday: { hint: "Comes round every year.", example: "Mia's birthday" },
  countdown: { hint: "Happens once, then moves to Past.", example: "Trip to Lisbon" },
  milestone: { hint: "Happens once, then counts the days since.", example: "Moved in together" },
};

export function DateFields({ form }: Props): ReactNode {
  const allowance = useAppSelector(selectAllowance);
  const { values } = form;
  const errors = form.submitCount > 0 ? form.errors : {};
  const set = (name: keyof DateForm) => (value: unknown) => void form.setFieldValue(name, value);

  function plusSwitch(
    name: "remind7" | "remind3" | "showOnWidget",
    feature: "earlyReminders" | "dateOnWidget",
    label: string,
  ): ReactNode {
    const allowed = allowance[feature];
    return (
      <SwitchRow
        label={label}
        locked={!allowed}
        value={allowed && values[name]}
        onChange={allowed ? set(name) : () => openPaywall(feature, () => set(name)(true))}
      />
    );
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder={KIND_WORDS[values.kind].example}
        returnKeyType="done"
        limit={TEXT_LIMITS.title}
        value={values.title}
        error={errors.title}
        onChangeText={set("title")}
      />
      <DayField label="Date" value={values.date} error={errors.date} onChange={set("date")} />
      <Field label="Type" hint={KIND_WORDS[values.kind].hint}>
        <Options label="Type">
          {KINDS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === values.kind}
              onPress={() => set("kind")(value)}
            />
          ))}
        </Options>
      </Field>
      <Group title="Reminders">
        <SwitchRow label="On the day" value={values.remindOnDay} onChange={set("remindOnDay")} />
        {plusSwitch("remind3", "earlyReminders", "3 days before")}
        {plusSwitch("remind7", "earlyReminders", "7 days before")}
      </Group>
      <Group>{plusSwitch("showOnWidget", "dateOnWidget", "Show on the widget")}</Group>
    </>
  );
}
