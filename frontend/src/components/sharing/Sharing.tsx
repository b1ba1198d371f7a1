import type { ReactNode } from "react";

import type { Member } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectEntitlement } from "@/store/plus/selectors";
import { selectIsActiveDevice, selectSelf } from "@/store/records/selectors";
import { shareTimeZone } from "@/store/sharing/ownStatus";

import { SyncBanner } from "../sync/SyncBanner";
import { Group, RiseIn, Row, SwitchRow } from "../ui";
import { JoinedDiscs } from "./JoinedDiscs";
import { LeaveGroup } from "./LeaveGroup";
import { NicknameRow } from "./NicknameRow";
import { NotificationsRow } from "./NotificationsRow";
import { PausedBanner } from "./PausedBanner";
import { SafetyNumberCard } from "./SafetyNumberCard";

interface Props {
  partner: Member;
  safetyNumber: string;
}

export function Sharing({ partner: { nickname }, safetyNumber }: Props): ReactNode {
  const t = useTranslate();
  const self = useAppSelector(selectSelf);
  const isActiveDevice = useAppSelector(selectIsActiveDevice);
  const payer = useAppSelector((state) => selectEntitlement(state)?.source);
  const { run } = useCommand();

  return (
    <>
      <JoinedDiscs
        nicknames={[self.nickname, nickname]}
        title={t("You and {name}", { name: nickname })}
        message={t("One counter, the same on both phones.")}
      />
      <SyncBanner />
      <PausedBanner />
      <RiseIn order={1}>
        <Group title={t("Your partner")}>
          <NotificationsRow />
          {payer && (
            <Row
              icon="sparkle"
              label={t("Plus covers you both")}
              detail={
                payer === "self"
                  ? t("Shared by you|Plus")
                  : t("Shared by {name}|Plus", { name: nickname })
              }
            />
          )}
        </Group>
      </RiseIn>
      <RiseIn order={2}>
        <Group title={t("What they see of you|they is the partner")}>
          <NicknameRow nickname={self.nickname} />
          <SwitchRow
            icon="clock"
            label={t("Share your local time")}
            detail={t("Shown when your clocks differ. Only your time zone is shared.")}
            value={self.timeZone !== null}
            onChange={(shared) =>
              run(shareTimeZone(shared), msg("That couldn't be saved. Try again."))
            }
          />
        </Group>
      </RiseIn>
      <RiseIn order={3}>
        <SafetyNumberCard safetyNumber={safetyNumber} nickname={nickname} />
      </RiseIn>
      {isActiveDevice && <LeaveGroup nickname={nickname} />}
    </>
  );
}
