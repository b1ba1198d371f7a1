import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectSelf } from "@/store/records/selectors";

import { Banner } from "../ui";
import { useManageSubscription } from "./storeActions";

/** For someone who has bought Lifetime and would otherwise go on paying. */
export function SubscriptionReminder(): ReactNode {
  const t = useTranslate();
  const { purchase } = useAppSelector(selectSelf);
  const manage = useManageSubscription();
  if (!purchase?.isStillSubscribed) return null;
  return (
    <Banner
      kind="warning"
      title={t("Your subscription still renews")}
      message={t("Lifetime covers everything, but the store charges you until you cancel.")}
      action={manage}
    />
  );
}
