import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Group, Segments, SwitchRow } from "@/components/ui";
import type { Counter } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectAllowance } from "@/store/plus/selectors";
import { selectCounter } from "@/store/records/selectors";
import { editCounter } from "@/store/records/thunks";
import { selectPartner } from "@/store/sharing/selectors";
import { space } from "@/theme";

export function CountingGroup(): ReactNode {
  const t = useTranslate();
  const { run } = useCommand();
  const counter = useAppSelector(selectCounter);
  const isShared = useAppSelector((state) => selectPartner(state) !== null);
  const { funMilestones } = useAppSelector(selectAllowance);
  if (!counter) return null;

  function save(fields: Partial<Counter>): void {
    run(editCounter(fields), msg("Your way of counting wasn't saved. Try again."));
  }

  function markHundreds(everyHundredDays: boolean): void {
    if (funMilestones) save({ everyHundredDays });
    else openPaywall("funMilestones", () => save({ everyHundredDays }));
  }

  return (
    <Group
      title={t("Counting|heading: how the days are counted")}
      footnote={isShared ? t("These apply on both your phones.") : undefined}
    >
      <Segments
        label={t("Count format")}
        options={[
          { value: "days", label: t("Days|a way to count; at most 6 letters") },
          { value: "ymd", label: t("Years, months, days") },
        ]}
        value={counter.countFormat}
        onChange={(countFormat) => save({ countFormat })}
        style={styles.formats}
      />
      <SwitchRow
        label={t("First day is day 1")}
        detail={t(
          "Adds one to your count in days, so day milestones come a day sooner. Y/M/D and anniversaries don't change.",
        )}
        value={counter.firstDayIsOne}
        onChange={(firstDayIsOne) => save({ firstDayIsOne })}
      />
      <SwitchRow
        label={t("Mark every 100 days")}
        locked={!funMilestones}
        value={funMilestones && counter.everyHundredDays}
        onChange={markHundreds}
      />
    </Group>
  );
}

const styles = StyleSheet.create({ formats: { margin: space.md } });
