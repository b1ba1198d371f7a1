import type { ReactElement } from "react";

import { Mark } from "@/components/ui";

import type { ScreenProps } from "./ScreenProps";

export function AppIcon({ size }: ScreenProps & { size: number }): ReactElement {
  return (
    <span className="app-icon" style={{ width: size, height: size }}>
      <Mark size={size * 0.8} />
    </span>
  );
}
