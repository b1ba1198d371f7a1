import type { ReactNode } from "react";

import { useServices } from "@/hooks/useServices";

import { Banner } from "../ui";
import { useEntitlementWords } from "./useEntitlementWords";

/** Says why there is no need, or no way, to buy. */
export function PlusBanner(): ReactNode {
  const { billing } = useServices();
  const held = useEntitlementWords();
  if (held) return <Banner kind="success" icon="heart" title={held.title} message={held.detail} />;
  if (billing.canSell) return null;
  return (
    <Banner
      title="Plus can't be bought on this phone"
      message="Your counter, photo widget, reminders and text notes are free, and stay free."
    />
  );
}
