import { useEffect, useEffectEvent, useState } from "react";

import type { Entitlement } from "@/domain/plus/entitlement";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectEntitlement } from "@/store/plus/selectors";
import { paywallClosed, paywallOpened } from "@/store/plus/slice";

import { goBack } from "../ui";
import { takeLockedAction } from "./openPaywall";

/** Closes the paywall once it has done its job, and then finishes what the user came from. */
export function usePaywallVisit(): { onBought: () => void } {
  const dispatch = useAppDispatch();
  const held = useAppSelector(selectEntitlement);
  const [heldAtFirst] = useState(held);
  // A change of plan that waits for the next renewal doesn't show in the entitlement.
  const [hasBought, setBought] = useState(false);

  const leave = useEffectEvent(() => {
    dispatch(paywallClosed());
    const lockedAction = takeLockedAction();
    if (held) lockedAction?.();
  });
  useEffect(() => {
    dispatch(paywallOpened());
    return () => leave();
  }, [dispatch]);

  // Restoring, an approval and a partner's purchase end the visit as buying does.
  const isDone = hasBought || (held !== null && isNewPlan(held, heldAtFirst));
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  return { onBought: () => setBought(true) };
}

function isNewPlan(now: Entitlement, before: Entitlement | null): boolean {
  if (now.plan !== before?.plan || now.source !== before.source) return true;
  return now.willRenew && !before.willRenew;
}
