import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectIsOnline } from "@/store/phone/slice";
import { selectEntitlement } from "@/store/plus/selectors";

import { Group, LinkRow } from "../ui";
import { KeepingSheet } from "./KeepingSheet";

const LABELS = {
  keep: msg("Leave and keep a copy"),
  keep_quietly: msg("Leave, with reminders off"),
  erase: msg("Leave and erase your copy"),
  cancel: msg("Keep sharing"),
};

export function LeaveGroup({ nickname }: { nickname: string }): ReactNode {
  const t = useTranslate();
  const isOnline = useAppSelector(selectIsOnline);
  const borrowsPlus = useAppSelector((state) => selectEntitlement(state)?.source === "partner");
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();

  const consequences = [
    t(
      isOnline
        ? "Changes and notes stop passing between you. {name} keeps a whole copy, and so can you. SinceWe lets them know."
        : "Changes and notes stop passing between you. {name} keeps a whole copy, and so can you. SinceWe lets them know once you're back online.",
      { name: nickname },
    ),
    borrowsPlus && t("The Plus they share with you ends."),
  ];
  return (
    <>
      <Group>
        <LinkRow
          icon="leave"
          label={t("Leave sharing")}
          destructive
          busy={busy}
          onPress={() => setAsking(true)}
        />
      </Group>
      <KeepingSheet
        visible={asking}
        title={t("Leave sharing?")}
        message={consequences}
        labels={LABELS}
        run={run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
