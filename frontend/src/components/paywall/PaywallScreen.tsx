import { type ReactNode, useState } from "react";

import type { Plan } from "@/domain/records/model";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectEntitlement } from "@/store/plus/selectors";
import { AccentContext, accentNamed, useAccent } from "@/theme";

import { Banner, Screen } from "../ui";
import { BuyFooter } from "./BuyFooter";
import type { Wanted } from "./openPaywall";
import { PerksGroup } from "./PerksGroup";
import { PitchHeader } from "./PitchHeader";
import { PlanList } from "./PlanList";
import { SmallPrint } from "./SmallPrint";
import { SubscriptionReminder } from "./SubscriptionReminder";
import { useOffers } from "./useOffers";
import { usePaywallBanner } from "./usePaywallBanner";
import { usePaywallVisit } from "./usePaywallVisit";

interface Props {
  feature: string | undefined;
  wanted: Wanted;
}

export function PaywallScreen({ feature, wanted }: Props): ReactNode {
  const { billing } = useServices();
  const ownAccent = useAccent();
  const held = useAppSelector(selectEntitlement);
  const [plan, setPlan] = useState<Plan>();
  const { offers, retry } = useOffers();
  const { onBought } = usePaywallVisit();
  const banner = usePaywallBanner();

  const isForSale = billing.canSell && held?.plan !== "lifetime";
  const offer = offers?.find((each) => each.plan === plan) ?? offers?.[0];

  return (
    <AccentContext value={wanted.accent ? accentNamed(wanted.accent) : ownAccent}>
      <Screen
        title="SinceWe Plus"
        exit="close"
        footer={isForSale && offer && <BuyFooter offer={offer} onBought={onBought} />}
      >
        <PitchHeader feature={feature} wanted={wanted} hasBanner={banner !== null} />
        {banner && <Banner {...banner} />}
        <SubscriptionReminder />
        {isForSale && (
          <PlanList offers={offers} retry={retry} chosen={offer?.plan} onChoose={setPlan} />
        )}
        <PerksGroup />
        {isForSale && <SmallPrint />}
      </Screen>
    </AccentContext>
  );
}
