import type { ReactElement } from "react";

import type { Choice } from "./choices";
import type { PhoneLink } from "./PhoneLink";
import { useSystemState } from "./useSystemState";

/** A real phone restarts its apps when these change. */
const READ_AT_LAUNCH = ["platform", "locale"];

export function ChoiceRow({ link, choice }: { link: PhoneLink; choice: Choice }): ReactElement {
  const { setting, label, options } = choice;
  const state = useSystemState(link);
  const value = String(state[setting]);

  async function choose(chosen: string | boolean): Promise<void> {
    await link.phone.set({ [setting]: chosen });
    if (state.appOpen && READ_AT_LAUNCH.includes(setting)) await link.phone.restart();
  }

  return (
    <label className="row">
      {label}
      {options ? (
        <select value={value} onChange={({ target }) => void choose(target.value)}>
          {!(value in options) && <option>{value}</option>}
          {Object.entries(options).map(([option, text]) => (
            <option key={option} value={option}>
              {text}
            </option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          role="switch"
          checked={state[setting] === true}
          onChange={({ target }) => void choose(target.checked)}
        />
      )}
    </label>
  );
}
