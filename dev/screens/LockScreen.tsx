import type { ReactElement } from "react";

import { AlertCard } from "./AlertCard";
import { dateText, timeText } from "./clockText";
import type { ScreenProps } from "./ScreenProps";
import { Widget } from "./Widget";

export function LockScreen({ phone }: ScreenProps): ReactElement {
  return (
    <section className="screen wallpaper lock" aria-label="Lock Screen">
      <p className="date">{dateText(phone)}</p>
      <Widget phone={phone} kind="counter" size="inline" scale={1} />
      <Widget phone={phone} kind="countdown" size="inline" scale={1} />
      <p className="time">{timeText(phone)}</p>
      <div className="accessories">
        <Widget phone={phone} kind="counter" size="rectangular" scale={1} />
        <Widget phone={phone} kind="counter" size="circular" scale={1} />
        <Widget phone={phone} kind="countdown" size="rectangular" scale={1} />
        <Widget phone={phone} kind="countdown" size="circular" scale={1} />
        <Widget phone={phone} kind="notes" size="rectangular" scale={1} />
      </div>
      <div className="alerts">
        {phone.inspect().alerts.map((alert) => (
          <AlertCard key={alert.id} phone={phone} alert={alert} />
        ))}
      </div>
    </section>
  );
}
