import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";

import { useAccent } from "@/theme";

/** A path inside an SVG, drawn as the thread. */
export function Strand(props: PathProps): ReactNode {
  const { shape } = useAccent();
  return (
    <Path
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
      stroke={props.stroke ?? shape}
    />
  );
}
