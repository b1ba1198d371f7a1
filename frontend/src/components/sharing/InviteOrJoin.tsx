import { router } from "expo-router";
import type { ReactNode } from "react";

import { joinRoute } from "@/domain/sharing/code";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectInvite, selectIsInviteOverdue } from "@/store/sharing/selectors";

import { RiseIn } from "../ui";
import { CodeCard } from "./CodeCard";
import { InviteCard } from "./InviteCard";
import { InviteForm } from "./InviteForm";
import { OrDivider } from "./OrDivider";
import { useAttempt } from "./useAttempt";

export function InviteOrJoin(): ReactNode {
  const t = useTranslate();
  const invite = useAppSelector(selectInvite);
  const isOverdue = useAppSelector(selectIsInviteOverdue);
  const inviting = useAttempt();
  const scanning = useAttempt();
  return (
    <>
      <RiseIn order={1}>
        {/* The code stays hidden until the counter is in the cloud, where a joiner can find it. */}
        {invite?.expiresAt && !isOverdue && !inviting.busy ? (
          <InviteCard code={invite.code} expiresAt={invite.expiresAt} />
        ) : (
          <InviteForm {...inviting} />
        )}
      </RiseIn>
      <OrDivider />
      <RiseIn order={2}>
        <CodeCard
          title={t("Join their counter|the partner's")}
          emphasis="quiet"
          attempt={scanning}
          onCode={(code) => router.push(joinRoute(code))}
        />
      </RiseIn>
    </>
  );
}
