import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import type { Offer } from "@/services/Billing";
import { selectEntitlement } from "@/store/plus/selectors";
import { buyPlus } from "@/store/plus/thunks";

import { Button, Text } from "../ui";
import { billingTerms, buyLabel } from "./offerWords";

interface Props {
  offer: Offer;
  onBought: () => void;
}

export function BuyFooter({ offer, onBought }: Props): ReactNode {
  const t = useTranslate();
  const held = useAppSelector(selectEntitlement);
  const { busy, run } = useCommand();
  const subscribedTo = held?.source === "self" && held.willRenew ? held.plan : null;

  const buy = (): void =>
    run(
      buyPlus(offer.plan),
      msg("The store didn't complete your purchase. Try again."),
      (status) => {
        if (status === "purchased") onBought();
      },
    );

  return (
    <>
      <Button
        label={subscribedTo === offer.plan ? t("This is your plan") : t(buyLabel(offer))}
        disabled={subscribedTo === offer.plan}
        busy={busy}
        onPress={buy}
      />
      <Text variant="caption" tone="secondary" center>
        {t(billingTerms(offer, subscribedTo !== null))}
      </Text>
    </>
  );
}
