import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { WIDGET_SIZES } from "@/domain/widget/scene";

import { dateText, timeText } from "./clockText";
import type { ScreenProps } from "./ScreenProps";
import { Widget } from "./Widget";

export function StandBy({ phone }: ScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = (Math.min(width, height) * 0.82) / WIDGET_SIZES.standBy.width;

  return (
    <section className="screen standby" aria-label="StandBy">
      <div>
        <p className="time">{timeText(phone)}</p>
        <p className="date">{dateText(phone)}</p>
      </div>
      <Widget phone={phone} kind="counter" size="standBy" scale={scale} />
    </section>
  );
}
