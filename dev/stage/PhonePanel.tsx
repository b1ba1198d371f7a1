import type { ReactElement } from "react";

import { ChoiceRow } from "./ChoiceRow";
import { CHOICES } from "./choices";
import { Happenings } from "./Happenings";
import type { PhoneLink } from "./PhoneLink";
import { useSystemState } from "./useSystemState";

export function PhonePanel({ link }: { link: PhoneLink }): ReactElement {
  const { phone, letter } = link;
  const { appOpen, screen, platform, locale, timeZone, clockSkew, cloud, cloudAccount } =
    useSystemState(link);
  const whileOpen = screen === "app" ? "App on screen" : "App in background";
  const sameOwner = { platform, locale, timeZone, clockSkew, cloud, cloudAccount };

  return (
    <aside aria-label={`Controls for phone ${letter}`}>
      <h2>
        Phone {letter}{" "}
        <small className={appOpen ? "live" : ""}>{appOpen ? whileOpen : "App closed"}</small>
      </h2>
      <div className="actions">
        <button disabled={!appOpen} onClick={() => void phone.close()}>
          Close app
        </button>
        <button onClick={() => void phone.runBackgroundTask()}>Run background task</button>
      </div>
      <div className="actions">
        <button onClick={() => void phone.replace(sameOwner)}>Replace this phone</button>
      </div>
      <Happenings link={link} />
      {Object.entries(CHOICES).map(([heading, choices]) => (
        <details key={heading}>
          <summary className="eyebrow">{heading}</summary>
          <div className="group">
            {choices.map((choice) => (
              <ChoiceRow key={choice.setting} link={link} choice={choice} />
            ))}
          </div>
        </details>
      ))}
    </aside>
  );
}
