import type { ReactNode } from "react";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectEarlierCounters } from "@/store/records/selectors";

import { EarlierCounterCard } from "./EarlierCounterCard";
import { EmptyState, RiseIn, Screen, Text } from "../ui";

export function EarlierCountersScreen(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const copies = useAppSelector(selectEarlierCounters);

  return (
    <Screen title={t("Earlier counters")} exit="back">
      {copies.length === 0 ? (
        <EmptyState
          icon="undo"
          title={t("No earlier counters")}
          message={t(
            "When you join, restore or import another counter, the one you had is kept here.",
          )}
        />
      ) : (
        <Text tone="secondary">
          {t(
            "These stay on your phone and in your {cloud}. No partner sees them.|earlier counters",
            { cloud },
          )}
        </Text>
      )}
      {copies.map((copy, order) => (
        <RiseIn key={copy.copyId} order={order}>
          <EarlierCounterCard copy={copy} />
        </RiseIn>
      ))}
    </Screen>
  );
}
