import { useCommand } from "@/hooks/useCommand";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { restorePurchases } from "@/store/plus/thunks";

import type { Action } from "../ui";

const SUBSCRIPTIONS_PAGE = "https://apps.apple.com/account/subscriptions";

export function useRestore(): Action {
  const t = useTranslate();
  const { busy, run } = useCommand();
  return {
    label: t("Restore purchases"),
    busy,
    onPress: () =>
      run(restorePurchases(), msg("The store didn't restore your purchases. Try again.")),
  };
}

export function useManageSubscription(): Action {
  const t = useTranslate();
  const open = useOpenLink();
  return { label: t("Manage subscription"), onPress: () => open(SUBSCRIPTIONS_PAGE) };
}
