import type { ReactNode } from "react";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectEarlierCounters } from "@/store/records/selectors";

import { EarlierCounterCard } from "./EarlierCounterCard";
import { EmptyState, RiseIn, Screen, Text } from "../ui";

export function EarlierCountersScreen(): ReactNode {
  const cloud = useServices().cloud.name;
  const copies = useAppSelector(selectEarlierCounters);

  return (
    <Screen title="Earlier counters" exit="back">
      {copies.length === 0 ? (
        <EmptyState
          icon="undo"
          title="No earlier counters"
          message="When you join, restore or import another counter, the one you had is kept here."
        />
      ) : (
        <Text tone="secondary">{`These stay on your phone and in your ${cloud}. No partner sees them.`}</Text>
      )}
      {copies.map((copy, order) => (
        <RiseIn key={copy.copyId} order={order}>
          <EarlierCounterCard copy={copy} />
        </RiseIn>
      ))}
    </Screen>
  );
}
