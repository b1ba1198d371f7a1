import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { HOME_SIZES, WIDGET_SIZES } from "@/domain/widget/scene";

import { AppIcon } from "./AppIcon";
import type { ScreenProps } from "./ScreenProps";
import { Widget } from "./Widget";

const KINDS = [
  { kind: "counter", title: "SinceWe" },
  { kind: "notes", title: "Notes" },
] as const;

export function HomeScreen({ phone }: ScreenProps): ReactElement {
  const width = Math.min(WIDGET_SIZES.medium.width, useWindowDimensions().width - 48);
  const scale = width / WIDGET_SIZES.medium.width;

  return (
    <section className="screen wallpaper" aria-label="Home Screen">
      <div className="widgets" style={{ width }}>
        {HOME_SIZES.flatMap((size) =>
          KINDS.map(({ kind, title }) => (
            <figure key={kind + size}>
              <Widget phone={phone} kind={kind} size={size} scale={scale} />
              <figcaption>{title}</figcaption>
            </figure>
          )),
        )}
      </div>
      <button className="dock glass" aria-label="Open SinceWe" onClick={() => void phone.open()}>
        <AppIcon phone={phone} size={60} />
      </button>
    </section>
  );
}
