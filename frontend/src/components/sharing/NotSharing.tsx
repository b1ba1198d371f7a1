import type { ReactNode } from "react";

import { SharingError } from "@/domain/sharing/SharingError";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectSelf } from "@/store/records/selectors";
import { selectInvite, selectJoining } from "@/store/sharing/selectors";
import { selectSyncOutcome } from "@/store/sync/slice";

import { InviteOrJoin } from "./InviteOrJoin";
import { JoinedDiscs } from "./JoinedDiscs";
import { PartingBanner } from "./PartingBanner";
import { SharingErrorBanner } from "./SharingErrorBanner";
import { UnfinishedJoin } from "./UnfinishedJoin";
import { SyncBanner } from "../sync/SyncBanner";

export function NotSharing(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { nickname } = useAppSelector(selectSelf);
  const { status } = useAppSelector(selectSyncOutcome);
  const isInviting = useAppSelector(selectInvite) !== null;
  const joining = useAppSelector(selectJoining);
  if (joining) return <UnfinishedJoin joining={joining} />;

  const needsChoice = status === "replaced" || status === "copy_gone" || status === "other_counter";
  return (
    <>
      <JoinedDiscs
        nicknames={[nickname, null]}
        title={isInviting ? t("Waiting for your partner") : t("One counter, two phones")}
        message={
          isInviting
            ? t("They can join even while your phone is off.")
            : t(
                "No account needed. It travels sealed, through your own {cloud}.|the counter; sealed is encrypted",
                { cloud },
              )
        }
      />
      <PartingBanner />
      {needsChoice && <SyncBanner />}
      {status === "off" && (
        <SharingErrorBanner kind="warning" refusal={new SharingError("cloud_off", cloud)} />
      )}
      {status !== "off" && !needsChoice && <InviteOrJoin />}
    </>
  );
}
