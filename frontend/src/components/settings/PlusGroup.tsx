import type { ReactNode } from "react";

import { useOpenLink } from "@/hooks/useOpenLink";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectSelf } from "@/store/records/selectors";

import { openPaywall } from "../paywall/openPaywall";
import { useEntitlementWords } from "../paywall/useEntitlementWords";
import { useRestore } from "../paywall/useRestore";
import { Group, LinkRow } from "../ui";

const SUBSCRIPTIONS_PAGE = "https://apps.apple.com/account/subscriptions";

export function PlusGroup(): ReactNode {
  const { canSell } = useServices().billing;
  const { purchase } = useAppSelector(selectSelf);
  const held = useEntitlementWords();
  const restore = useRestore();
  const open = useOpenLink();
  return (
    <Group title="SinceWe Plus">
      <LinkRow
        icon="sparkle"
        label={held?.title ?? "See what Plus adds"}
        detail={held?.detail ?? "One plan covers you both"}
        onPress={() => openPaywall()}
      />
      {canSell && purchase && purchase.plan !== "lifetime" && (
        <LinkRow
          icon="settings"
          label="Manage subscription"
          onPress={() => open(SUBSCRIPTIONS_PAGE)}
        />
      )}
      {canSell && <LinkRow {...restore} icon="refresh" />}
    </Group>
  );
}
