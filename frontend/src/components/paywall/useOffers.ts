import { useEffect, useState } from "react";

import type { Plan } from "@/domain/records/model";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import type { Offer } from "@/services/Billing";
import { loadOffers } from "@/store/plus/thunks";

export interface Offers {
  /** Null while they load, and empty if the store gave none. */
  offers: readonly Offer[] | null;
  retry: () => void;
}

/** The first is the one chosen at the start, so that it is in view on the smallest phone. */
const ORDER: readonly Plan[] = ["yearly", "monthly", "lifetime"];

export function useOffers(): Offers {
  const dispatch = useAppDispatch();
  const { billing, log } = useServices();
  const [offers, setOffers] = useState<Offer[] | null>(billing.canSell ? null : []);

  useEffect(() => {
    if (offers) return;
    dispatch(loadOffers()).then(setOffers, (error: unknown) => {
      log.error("The plans didn't load", error);
      setOffers([]);
    });
  }, [offers, dispatch, log]);

  return {
    offers: offers && ORDER.flatMap((plan) => offers.filter((offer) => offer.plan === plan)),
    retry: () => setOffers(null),
  };
}
