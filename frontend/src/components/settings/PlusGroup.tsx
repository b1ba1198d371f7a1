import type { ReactNode } from "react";

import { AWAITING_APPROVAL } from "@/domain/plus/words";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectIsAwaitingApproval } from "@/store/plus/selectors";
import { selectSelf } from "@/store/records/selectors";

import { openPaywall } from "../paywall/openPaywall";
import { useManageSubscription, useRestore } from "../paywall/storeActions";
import { SubscriptionReminder } from "../paywall/SubscriptionReminder";
import { usePlusWords } from "../paywall/usePlusWords";
import { Group, LinkRow, Row } from "../ui";

const WITHOUT_PLUS = { title: msg("See what Plus adds"), message: msg("One plan covers you both") };

export function PlusGroup(): ReactNode {
  const t = useTranslate();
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
        <LinkRow
          icon="sparkle"
          label={t(title)}
          detail={t(message)}
          onPress={() => openPaywall()}
        />
        {isAwaitingApproval && (
          <Row
            icon="clock"
            label={t(AWAITING_APPROVAL.title)}
            detail={t(AWAITING_APPROVAL.message)}
          />
        )}
        {canSell && purchase && purchase.plan !== "lifetime" && (
          <LinkRow {...manage} icon="settings" />
        )}
        {canSell && <LinkRow {...restore} icon="refresh" />}
      </Group>
    </>
  );
}
