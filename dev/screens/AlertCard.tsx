import type { ReactElement } from "react";

import type { Alert } from "@/services/Notifications";

import { AppIcon } from "./AppIcon";
import type { ScreenProps } from "./ScreenProps";

export function AlertCard({ phone, alert }: ScreenProps & { alert: Alert }): ReactElement {
  return (
    <button className="alert glass" onClick={() => void phone.tapAlert(alert.id)}>
      <AppIcon phone={phone} size={38} />
      <span>
        <strong>{alert.title}</strong>
        {alert.body}
      </span>
    </button>
  );
}
