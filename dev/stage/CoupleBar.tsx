import { type ReactElement, useState } from "react";

import { loadCouple, pairPhones, startOver } from "./couple";
import { type CoupleName, COUPLES } from "../samples/couples";

export function CoupleBar(): ReactElement {
  const [busyWith, setBusyWith] = useState("");
  const [failure, setFailure] = useState("");

  function button(label: string, work: () => Promise<void>, className?: string): ReactElement {
    const start = (): void => {
      setBusyWith(label);
      setFailure("");
      work()
        .catch((error: Error) => setFailure(error.message))
        .finally(() => setBusyWith(""));
    };
    return (
      <button key={label} className={className} aria-busy={busyWith === label} onClick={start}>
        {label}
      </button>
    );
  }

  return (
    <fieldset className="bar" disabled={busyWith !== ""}>
      <p role="alert">{failure}</p>
      <span className="eyebrow">Sample couple</span>
      <div className="segments">
        {Object.entries(COUPLES).map(([name, { title }]) =>
          button(title, () => loadCouple(name as CoupleName)),
        )}
      </div>
      {button("Start over", startOver)}
      {button("Pair the phones", pairPhones, "main")}
    </fieldset>
  );
}
