import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Plan } from "@/domain/records/model";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Banner, Spinner } from "../ui";
import { yearlySaving } from "./offerWords";
import { PlanCard } from "./PlanCard";
import type { Offers } from "./useOffers";

interface Props extends Offers {
  chosen: Plan | undefined;
  onChoose: (plan: Plan) => void;
}

export function PlanList({ offers, retry, chosen, onChoose }: Props): ReactNode {
  const t = useTranslate();
  if (!offers) {
    return (
      <View style={styles.waiting}>
        <Spinner label={t("Loading plans")} size="large" />
      </View>
    );
  }
  if (offers.length === 0) {
    return (
      <Banner
        kind="error"
        title={t("The plans didn't load")}
        message={t("The store can't be reached. Check your connection.")}
        action={{ label: t("Try again"), icon: "refresh", onPress: retry }}
      />
    );
  }

  const percent = yearlySaving(offers);
  const saving =
    percent > 0 ? t("Save {percent, number}%|a small badge on a price", { percent }) : undefined;
  return (
    <View role="radiogroup" aria-label={t("Plans|ways to pay")} style={styles.plans}>
      {offers.map((offer) => (
        <PlanCard
          key={offer.plan}
          offer={offer}
          badge={offer.plan === "yearly" ? saving : undefined}
          selected={offer.plan === chosen}
          onPress={() => onChoose(offer.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  // As tall as three plans, so that nothing jumps when they come.
  waiting: { height: 232, justifyContent: "center" },
});
