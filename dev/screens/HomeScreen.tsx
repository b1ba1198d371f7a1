import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { WIDGET_SIZES } from "@/domain/widget/scene";

import { AppIcon } from "./AppIcon";
import type { ScreenProps } from "./ScreenProps";
import { Widget } from "./Widget";

const TITLES = { counter: "SinceWe", countdown: "Countdown", notes: "Notes" };

const PLACED = [
  ["counter", "small"],
  ["notes", "small"],
  ["countdown", "medium"],
  ["counter", "medium"],
  ["notes", "medium"],
  ["counter", "large"],
  ["notes", "large"],
  ["countdown", "small"],
] as const;

export function HomeScreen({ phone }: ScreenProps): ReactElement {
  const width = Math.min(WIDGET_SIZES.medium.width, useWindowDimensions().width - 48);
  const scale = width / WIDGET_SIZES.medium.width;

  return (
    <section className="screen wallpaper" aria-label="Home Screen">
      <div className="widgets" style={{ width }}>
        {PLACED.map(([kind, size]) => (
          <figure key={kind + size}>
            <Widget phone={phone} kind={kind} size={size} scale={scale} />
            <figcaption>{TITLES[kind]}</figcaption>
          </figure>
        ))}
      </div>
      <button className="dock glass" aria-label="Open SinceWe" onClick={() => void phone.open()}>
        <AppIcon phone={phone} size={60} />
      </button>
    </section>
  );
}
