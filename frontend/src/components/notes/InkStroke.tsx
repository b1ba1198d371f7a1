import { memo, type ReactNode } from "react";

import { INKS, NIBS, type Stroke } from "@/domain/notes/drawing";
import { strokePath } from "@/domain/notes/strokePath";
import { svgPath } from "@/domain/widget/path";

import { Strand } from "../ui";

interface Props {
  stroke: Stroke;
}

export const InkStroke = memo(function InkStroke({ stroke }: Props): ReactNode {
  const d = svgPath(strokePath(stroke));
  return <Strand d={d} stroke={INKS[stroke.ink]} strokeWidth={NIBS[stroke.nib]} />;
});
