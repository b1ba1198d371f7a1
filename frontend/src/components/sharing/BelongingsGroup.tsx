import { useFormikContext } from "formik";
import type { ReactNode } from "react";

import { formatAmount } from "@/domain/calendar";
import type { Belongings } from "@/domain/sharing/carryOver";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectOwnDates, selectPhotos } from "@/store/records/selectors";

import { Group, SwitchRow, Text } from "../ui";
import { useSetAsideDate } from "./useSetAsideDate";

/** Asks what to take from this phone's counter, which is about to be set aside. */
export function BelongingsGroup(): ReactNode {
  const { values, setFieldValue } = useFormikContext<Belongings>();
  const locale = useAppSelector(selectLocale);
  const earlierBackup = useSetAsideDate();
  const kinds = [
    { field: "photos", unit: "photo", icon: "photo", count: useAppSelector(selectPhotos).length },
    {
      field: "dates",
      unit: "date",
      icon: "calendar",
      count: useAppSelector(selectOwnDates).length,
    },
  ] as const;

  const rows = kinds
    .filter(({ count }) => count > 0)
    .map(({ field, unit, icon, count }) => (
      <SwitchRow
        key={field}
        icon={icon}
        label={`Bring your ${field}`}
        detail={formatAmount(count, unit, locale)}
        value={values[field]}
        onChange={(bring) => void setFieldValue(field, bring)}
      />
    ));

  return (
    <>
      {rows.length > 0 && <Group>{rows}</Group>}
      <Text variant="detail" tone={earlierBackup ? "gold" : "muted"}>
        The counter you have now stays on this phone as a backup.
        {earlierBackup && ` It replaces your earlier backup, which counts from ${earlierBackup}.`}
      </Text>
    </>
  );
}
