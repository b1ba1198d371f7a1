import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Plan } from "@/domain/records/model";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectEntitlement } from "@/store/plus/selectors";
import { paywallClosed, paywallOpened } from "@/store/plus/slice";
import { AccentContext, accentNamed, space, useAccent } from "@/theme";

import { goBack, Screen, Text } from "../ui";
import { BuyFooter } from "./BuyFooter";
import { takeLockedAction, type Wanted } from "./openPaywall";
import { PerksGroup } from "./PerksGroup";
import { pitchFor } from "./pitches";
import { PlanList } from "./PlanList";
import { PlusBanner } from "./PlusBanner";
import { SmallPrint } from "./SmallPrint";
import { StyleFan } from "./StyleFan";
import { useOffers } from "./useOffers";

interface Props {
  feature: string | undefined;
  wanted: Wanted;
}

export function PaywallScreen({ feature, wanted }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const ownAccent = useAccent();
  const held = useAppSelector(selectEntitlement);
  const [heldAtFirst] = useState(held);
  const [plan, setPlan] = useState<Plan>("yearly");
  const { offers, retry } = useOffers();

  const leave = useEffectEvent(() => {
    dispatch(paywallClosed());
    const lockedAction = takeLockedAction();
    if (held) lockedAction?.();
  });
  useEffect(() => {
    dispatch(paywallOpened());
    return () => leave();
  }, [dispatch]);

  // Buying, restoring, an approval and a partner's purchase all end the visit alike.
  const hasNewPlan =
    held !== null && (held.plan !== heldAtFirst?.plan || held.source !== heldAtFirst.source);
  useEffect(() => {
    if (hasNewPlan) goBack();
  }, [hasNewPlan]);

  const isForSale = billing.canSell && held?.plan !== "lifetime";
  const offer = offers?.find((each) => each.plan === plan) ?? offers?.[0];
  const pitch = pitchFor(feature);

  return (
    <AccentContext value={wanted.accent ? accentNamed(wanted.accent) : ownAccent}>
      <Screen
        title="SinceWe Plus"
        exit="close"
        footer={isForSale && offer && <BuyFooter offer={offer} />}
      >
        <StyleFan wanted={wanted} />
        <View style={styles.pitch}>
          <Text role="heading" variant="display" center>
            {pitch.title}
          </Text>
          <Text tone="secondary" center style={styles.sentence}>
            {pitch.sentence}
          </Text>
        </View>
        <PlusBanner />
        {isForSale && (
          <PlanList offers={offers} retry={retry} chosen={offer?.plan} onChoose={setPlan} />
        )}
        {isForSale && <SmallPrint />}
        <PerksGroup />
      </Screen>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: "center", gap: space.xs },
  sentence: { maxWidth: 270 },
});
