import type { ReactNode } from "react";

import { Segments, useRoom } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";

import { PLACE_NAMES } from "./guideSteps";
import type { Surface } from "./PreviewStage";

interface Props {
  value: Surface;
  onChange: (surface: Surface) => void;
}

const SURFACES: { value: Surface; name: Message; label?: Message; initial?: Message }[] = [
  {
    value: "small",
    name: msg("Small|widget size, at most 7 letters"),
    initial: msg("S|small widget size, one character"),
  },
  {
    value: "medium",
    name: msg("Medium|widget size, at most 7 letters"),
    initial: msg("M|medium widget size, one character"),
  },
  {
    value: "large",
    name: msg("Large|widget size, at most 7 letters"),
    initial: msg("L|large widget size, one character"),
  },
  { value: "standBy", name: PLACE_NAMES.standBy },
  {
    value: "lock",
    name: PLACE_NAMES.lock,
    label: msg("Lock|short for Lock Screen, at most 8 letters"),
  },
];

export function SurfaceSegments(props: Props): ReactNode {
  const t = useTranslate();
  // Five whole words don't fit a narrow phone.
  const isNarrow = useRoom() < 375;
  const options = SURFACES.map(({ value, name, label = name, initial = label }) => ({
    value,
    label: t(isNarrow ? initial : label),
    spoken: t(name),
  }));
  return <Segments label={t("Preview size")} options={options} {...props} />;
}
