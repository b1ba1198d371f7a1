import type { ReactElement } from "react";

import { Mark } from "@/components/ui";
import { ALTERNATE_APP_ICONS, MAIN_APP_ICON } from "@/constants/appIcons";

import type { ScreenProps } from "./ScreenProps";

export function AppIcon({ phone, size }: ScreenProps & { size: number }): ReactElement {
  const { ground, thread } =
    ALTERNATE_APP_ICONS.find(({ name }) => name === phone.inspect().appIcon) ?? MAIN_APP_ICON;
  const background = `linear-gradient(${ground.join()})`;
  return (
    <span className="app-icon" style={{ width: size, height: size, background }}>
      <Mark size={size * 1.15} color={thread} />
    </span>
  );
}
