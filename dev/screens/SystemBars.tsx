import type { ReactElement } from "react";

import { timeText } from "./clockText";
import type { ScreenProps } from "./ScreenProps";

export function SystemBars({ phone }: ScreenProps): ReactElement {
  const { online, platform, screen } = phone.inspect();

  return (
    <>
      <div className="status-bar" aria-hidden>
        <span>{screen !== "lock" && timeText(phone)}</span>
        <span className={`camera ${platform}`} />
        <svg width="56" height="13" fill="currentColor">
          <g opacity={online ? 1 : 0.3}>
            {[4, 6.5, 9, 12].map((height, bar) => (
              <rect key={bar} x={bar * 5} y={12.5 - height} width="3.4" height={height} rx="1" />
            ))}
          </g>
          <rect x="28" width="25" height="13" rx="4" />
          <rect x="54" y="4.5" width="1.6" height="4" rx="0.8" opacity="0.6" />
        </svg>
      </div>
      <div className="home-bar" title="Go to the Home Screen" onClick={() => phone.show("home")} />
    </>
  );
}
