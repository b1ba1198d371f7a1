import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import type { Offer } from "@/services/Billing";
import { selectEntitlement } from "@/store/plus/selectors";
import { buyPlus } from "@/store/plus/thunks";

import { Banner, Button, Text } from "../ui";
import { billingTerms, buyLabel } from "./offerWords";

interface Props {
  offer: Offer;
}

export function BuyFooter({ offer }: Props): ReactNode {
  const held = useAppSelector(selectEntitlement);
  const [isPending, setPending] = useState(false);
  const { busy, run } = useCommand();
  const subscribedTo = held?.source === "self" && held.willRenew ? held.plan : null;

  const buy = (): void =>
    run(buyPlus(offer.plan), "The store didn't complete your purchase. Try again.", (status) =>
      setPending(status === "pending"),
    );

  return (
    <>
      {isPending && (
        <Banner
          icon="clock"
          title="Waiting for approval"
          message="Plus unlocks by itself once the store confirms your purchase."
        />
      )}
      <Button
        label={subscribedTo === offer.plan ? "This is your plan" : buyLabel(offer)}
        disabled={subscribedTo === offer.plan}
        busy={busy}
        onPress={buy}
      />
      <Text variant="caption" tone="secondary" center>
        {subscribedTo && offer.plan === "lifetime"
          ? "Your subscription goes on until you cancel it in the store."
          : billingTerms(offer)}
      </Text>
    </>
  );
}
