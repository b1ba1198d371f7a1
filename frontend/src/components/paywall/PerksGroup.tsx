import type { ReactNode } from "react";

import type { PlusFeature } from "@/domain/plus/allowance";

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
  return (
    <Group title="In every plan">
      {PERKS.map(([icon, feature]) => {
        const { title, sentence } = pitchFor(feature);
        return <Row key={feature} icon={icon} label={title} detail={sentence} />;
      })}
    </Group>
  );
}
