import type { ReactNode } from "react";

import type { PlusFeature } from "@/domain/plus/allowance";
import { useTranslate } from "@/hooks/useTranslate";

import { Group, type IconName, Row } from "../ui";
import { pitchFor } from "./pitches";

const PERKS: readonly (readonly [IconName, PlusFeature])[] = [
  ["widgets", "widgetStudio"],
  ["photo", "photos"],
  ["calendar", "ownDates"],
  ["bell", "earlyReminders"],
  ["brush", "mediaNotes"],
  ["star", "yearStats"],
  ["palette", "accents"],
];

export function PerksGroup(): ReactNode {
  const t = useTranslate();
  return (
    <Group title={t("In every plan")}>
      {PERKS.map(([icon, feature]) => {
        const { title, sentence } = pitchFor(feature);
        return <Row key={feature} icon={icon} label={t(title)} detail={t(sentence)} />;
      })}
    </Group>
  );
}
