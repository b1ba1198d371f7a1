import type { FormikProps } from "formik";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Chip, DayField, Field, Group, Options, SwitchRow, TextField } from "@/components/ui";
import { type DateForm, withDate } from "@/domain/milestones/dateForm";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { DATE_KINDS, type DateKind } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectToday } from "@/store/phone/slice";
import { selectAllowance } from "@/store/plus/selectors";

interface Props {
  form: FormikProps<DateForm>;
}

const KINDS: Record<DateKind, { label: Message; hint: Message; example: Message }> = {
  anniversary: {
    label: msg("Anniversary|a kind of date, not a birthday"),
    hint: msg("Comes round every year."),
    example: msg("Our first kiss"),
  },
  countdown: {
    label: msg("Countdown|a kind of date"),
    hint: msg("Happens once, then joins Our story."),
    example: msg("Trip to Lisbon"),
  },
  milestone: {
    label: msg("Milestone|a kind of date"),
    hint: msg("Happens once, then counts the days since."),
    example: msg("Moved in together"),
  },
  birthday: {
    label: msg("Birthday|a kind of date"),
    hint: msg("Comes round every year. The year is optional."),
    example: msg("Mia's birthday"),
  },
};

export function DateFields({ form }: Props): ReactNode {
  const t = useTranslate();
  const allowance = useAppSelector(selectAllowance);
  const today = useAppSelector(selectToday);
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
        label={t("Title")}
        placeholder={t(KINDS[values.kind].example)}
        returnKeyType="done"
        limit={TEXT_LIMITS.title}
        value={values.title}
        error={errors.title}
        onChangeText={set("title")}
      />
      <Field label={t("Type|noun: the kind of date")} hint={t(KINDS[values.kind].hint)}>
        <Options label={t("Type|noun: the kind of date")}>
          {DATE_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(KINDS[kind].label)}
              selected={kind === values.kind}
              onPress={() => set("kind")(kind)}
              style={styles.half}
            />
          ))}
        </Options>
      </Field>
      <DayField
        label={t("Date|a day of the calendar")}
        value={values.date}
        error={errors.date}
        onChange={(date) => void form.setValues((now) => withDate(now, date, today))}
      />
      {values.kind === "birthday" && (
        <Group>
          <SwitchRow
            label={t("Show the age")}
            detail={
              values.showAge
                ? t("It counts from the year above.")
                : t("Only the day and month are saved.")
            }
            value={values.showAge}
            onChange={set("showAge")}
          />
        </Group>
      )}
      <Group title={t("Reminders")}>
        <SwitchRow
          label={t("On the day|when to be reminded")}
          value={values.remindOnDay}
          onChange={set("remindOnDay")}
        />
        {plusSwitch("remind3", "earlyReminders", t("3 days before"))}
        {plusSwitch("remind7", "earlyReminders", t("7 days before"))}
      </Group>
      <Group>{plusSwitch("showOnWidget", "dateOnWidget", t("Show on the widget"))}</Group>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "47%" } });
