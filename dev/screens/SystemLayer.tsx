import { type ReactElement, useEffect, useReducer, useSyncExternalStore } from "react";
import { createPortal } from "react-dom";

import { AlertCard } from "./AlertCard";
import { HomeScreen } from "./HomeScreen";
import { LockScreen } from "./LockScreen";
import type { ScreenProps } from "./ScreenProps";
import { StandBy } from "./StandBy";
import { SystemBars } from "./SystemBars";

/** All that the pretend operating system draws over the app. */
export default function SystemLayer({ phone }: ScreenProps): ReactElement {
  const { screen, notch, alerts } = useSyncExternalStore(phone.system.subscribe, phone.system.get);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => phone.clock.onTick(tick), [phone]);
  const banner = notch && ["app", "home"].includes(screen) ? alerts.at(-1) : undefined;

  return createPortal(
    <div className="system">
      <link rel="stylesheet" href="/system.css" precedence="default" />
      {screen === "home" && <HomeScreen phone={phone} />}
      {screen === "lock" && <LockScreen phone={phone} />}
      {screen === "standby" && <StandBy phone={phone} />}
      {notch && screen !== "standby" && <SystemBars phone={phone} />}
      {banner && (
        <div key={banner.id} className="banner">
          <AlertCard phone={phone} alert={banner} />
        </div>
      )}
    </div>,
    document.body,
  );
}
