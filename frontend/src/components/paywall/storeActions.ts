import { useCommand } from "@/hooks/useCommand";
import { useOpenLink } from "@/hooks/useOpenLink";
import { restorePurchases } from "@/store/plus/thunks";

import type { Action } from "../ui";

const SUBSCRIPTIONS_PAGE = "https://apps.apple.com/account/subscriptions";

export function useRestore(): Action {
  const { busy, run } = useCommand();
  return {
    label: "Restore purchases",
    busy,
    onPress: () => run(restorePurchases(), "The store didn't restore your purchases. Try again."),
  };
}

export function useManageSubscription(): Action {
  const open = useOpenLink();
  return { label: "Manage subscription", onPress: () => open(SUBSCRIPTIONS_PAGE) };
}
