import type { ReactElement } from "react";

import { Mark } from "@/components/ui";

import { ClockBar } from "./ClockBar";
import { LINKS } from "./couple";
import { CoupleBar } from "./CoupleBar";
import { Handset } from "./Handset";
import { PhonePanel } from "./PhonePanel";

const [first, second] = LINKS;

/** The two-phone page. */
export default function Stage(): ReactElement {
  return (
    <div className="stage">
      <link rel="stylesheet" href="/stage.css" precedence="default" />
      <link rel="stylesheet" href="/controls.css" precedence="default" />
      <header>
        <h1>
          <Mark size={44} /> SinceWe
        </h1>
        <CoupleBar />
      </header>
      <main>
        <PhonePanel link={first} />
        <Handset link={first} />
        <svg className="thread" viewBox="0 0 100 120" aria-hidden>
          <path d="M-12 78C14 100 38 96 54 82C72 66 80 46 68 39C59 34 51 41 50 50C48 40 39 33 31 39C19 48 30 68 48 82C66 96 90 92 112 70" />
        </svg>
        <Handset link={second} />
        <PhonePanel link={second} />
      </main>
      <ClockBar />
    </div>
  );
}
