import { type ReactElement, useEffect, useState } from "react";

import { loadCouple, loadPairedSample, pairPhones, startOver } from "./couple";
import { type CoupleName, COUPLES } from "../samples/couples";

interface Setup {
  label: string;
  work: () => Promise<void>;
  /** What to try once it is done. */
  tip: string;
}

/** Until a tip is stored, this is the first visit. */
const TIP_KEY = "tip";

const SAMPLE: Setup = {
  label: "Sample",
  work: loadPairedSample,
  tip: "Write a note on phone A, and watch it land on B's widget.",
};
const PAIR: Setup = { ...SAMPLE, label: "Pair the phones", work: pairPhones };
const START_OVER: Setup = {
  label: "Start over",
  work: startOver,
  tip: "Pick a start date on phone A, then invite phone B.",
};
const COUPLE_SETUPS = Object.entries(COUPLES).map(([name, { title }]) => ({
  label: title,
  work: () => loadCouple(name as CoupleName),
  tip: "Pair the phones, or move the clocks on to the next milestone.",
}));

export function CoupleBar(): ReactElement {
  const [tip, setTip] = useState(() => localStorage.getItem(TIP_KEY));
  const [busyWith, setBusyWith] = useState(tip === null ? SAMPLE : null);
  const [failure, setFailure] = useState("");

  useEffect(() => {
    if (!busyWith) return;
    localStorage.setItem(TIP_KEY, busyWith.tip);
    busyWith
      .work()
      .then(() => setTip(busyWith.tip))
      .catch((error: Error) => setFailure(error.message))
      .finally(() => setBusyWith(null));
  }, [busyWith]);

  function start(setup: Setup): void {
    setFailure("");
    setBusyWith(setup);
  }

  const button = (setup: Setup, className?: string): ReactElement => (
    <button
      key={setup.label}
      className={className}
      aria-busy={busyWith === setup}
      onClick={() => start(setup)}
    >
      {setup.label}
    </button>
  );

  return (
    <>
      <fieldset className="bar" disabled={busyWith !== null}>
        <span className="eyebrow">Sample couple</span>
        <div className="segments">{COUPLE_SETUPS.map((setup) => button(setup))}</div>
        {button(START_OVER)}
        {button(PAIR, "main")}
      </fieldset>
      <p className="tip" role={failure ? "alert" : "status"}>
        {failure || (busyWith ? "Setting up the phones…" : tip)}
      </p>
    </>
  );
}
