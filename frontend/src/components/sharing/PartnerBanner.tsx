import type { ReactNode } from "react";

import { EarlierThreadBanner } from "./EarlierThreadBanner";
import { PartingBanner } from "./PartingBanner";
import { PausedBanner } from "./PausedBanner";
import { ReconnectBanner } from "./ReconnectBanner";
import { StartDateBanner } from "./StartDateBanner";

/** Draws nothing unless there is something to say about the partner. */
export function PartnerBanner(): ReactNode {
  return (
    <>
      <PartingBanner />
      <StartDateBanner />
      <PausedBanner />
      <ReconnectBanner />
      <EarlierThreadBanner />
    </>
  );
}
