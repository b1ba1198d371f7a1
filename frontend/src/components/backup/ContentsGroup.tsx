import type { ReactNode } from "react";

import type { Manifest } from "@/domain/backup/manifest";
import { dayAt, formatDay, formatNumber } from "@/domain/calendar";
import { hasContent } from "@/domain/notes/note";
import { ONLY } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale, selectTimeZone } from "@/store/phone/slice";

import { Group, Row } from "../ui";

interface Props {
  manifest: Manifest;
}

export function ContentsGroup({ manifest }: Props): ReactNode {
  const t = useTranslate();
  const { exportedAt, records, notes, missingFiles } = manifest;
  const locale = useAppSelector(selectLocale);
  const savedOn = dayAt(exportedAt, useAppSelector(selectTimeZone));
  const startDate = records.counter[ONLY]?.startDate;
  const count = (items: object): string => formatNumber(Object.keys(items).length, locale);
  const gap = t(
    "It was saved without {count, plural, one {# picture} other {# pictures}}.|a backup",
    { count: missingFiles.length },
  );

  return (
    <Group
      title={t("Saved on {date}|a backup", { date: formatDay(savedOn, locale) })}
      footnote={missingFiles.length > 0 ? gap : undefined}
    >
      <Row
        icon="heart"
        label={t("Since|label of a row that shows the start date")}
        value={startDate && formatDay(startDate, locale)}
      />
      <Row icon="photo" label={t("Photos")} value={count(records.photos)} />
      <Row icon="calendar" label={t("Dates")} value={count(records.dates)} />
      <Row icon="note" label={t("Notes")} value={count(notes.filter(hasContent))} />
    </Group>
  );
}
