import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import type { Offer } from "@/services/Billing";
import { loadOffers } from "@/store/plus/thunks";

export interface Offers {
  /** Null while they load, and empty if the store gave none. */
  offers: readonly Offer[] | null;
  retry: () => void;
}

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

  return { offers, retry: () => setOffers(null) };
}
