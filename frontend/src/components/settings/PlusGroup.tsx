import type { ReactNode } from "react";

import { AWAITING_APPROVAL } from "@/domain/plus/words";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsAwaitingApproval } from "@/store/plus/selectors";
import { selectSelf } from "@/store/records/selectors";

import { openPaywall } from "../paywall/openPaywall";
import { useManageSubscription, useRestore } from "../paywall/storeActions";
import { SubscriptionReminder } from "../paywall/SubscriptionReminder";
import { usePlusWords } from "../paywall/usePlusWords";
import { Group, LinkRow, Row } from "../ui";

const WITHOUT_PLUS = { title: "See what Plus adds", message: "One plan covers you both" };

export function PlusGroup(): ReactNode {
  const { canSell } = useServices().billing;
  const { purchase } = useAppSelector(selectSelf);
  const isAwaitingApproval = useAppSelector(selectIsAwaitingApproval);
  const { title, message } = usePlusWords() ?? WITHOUT_PLUS;
  const manage = useManageSubscription();
  const restore = useRestore();
  return (
    <>
      <SubscriptionReminder />
      <Group title="SinceWe Plus">
        <LinkRow icon="sparkle" label={title} detail={message} onPress={() => openPaywall()} />
        {isAwaitingApproval && (
          <Row icon="clock" label={AWAITING_APPROVAL.title} detail={AWAITING_APPROVAL.message} />
        )}
        {canSell && purchase && purchase.plan !== "lifetime" && (
          <LinkRow {...manage} icon="settings" />
        )}
        {canSell && <LinkRow {...restore} icon="refresh" />}
      </Group>
    </>
  );
}
