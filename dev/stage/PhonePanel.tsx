import { Fragment, type ReactElement } from "react";

import { ChoiceRow } from "./ChoiceRow";
import { CHOICES } from "./choices";
import { Happenings } from "./Happenings";
import type { PhoneLink } from "./PhoneLink";
import { useSystemState } from "./useSystemState";

export function PhonePanel({ link }: { link: PhoneLink }): ReactElement {
  const { phone, letter } = link;
  const { appOpen, screen } = useSystemState(link);
  const whileOpen = screen === "app" ? "App on screen" : "App in background";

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
      <Happenings link={link} />
      {Object.entries(CHOICES).map(([heading, choices]) => (
        <Fragment key={heading}>
          <h3 className="eyebrow">{heading}</h3>
          <div className="group">
            {choices.map((choice) => (
              <ChoiceRow key={choice.setting} link={link} choice={choice} />
            ))}
          </div>
        </Fragment>
      ))}
    </aside>
  );
}
