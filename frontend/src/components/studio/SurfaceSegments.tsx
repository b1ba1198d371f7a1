import type { ReactNode } from "react";

import { Segments, useRoom } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";

import type { Surface } from "./PreviewStage";

interface Props {
  value: Surface;
  onChange: (surface: Surface) => void;
}

const SURFACES = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
  { value: "standBy", label: "StandBy" },
  { value: "lock", label: "Lock", spoken: "Lock Screen" },
] as const;

/** Five whole words don't fit a narrow phone. */
const BRIEF_SURFACES = SURFACES.map((surface, index) =>
  index < 3 ? { ...surface, label: surface.label.charAt(0), spoken: surface.label } : surface,
);

export function SurfaceSegments(props: Props): ReactNode {
  const t = useTranslate();
  const options = useRoom() < 360 ? BRIEF_SURFACES : SURFACES;
  return <Segments label={t("Preview size")} options={options} {...props} />;
}
