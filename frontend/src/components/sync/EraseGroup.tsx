import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { deleteAllData } from "@/store/lifecycle/leave";
import { selectIsOnline } from "@/store/phone/slice";
import { selectEarlierCounters, selectSelf } from "@/store/records/selectors";
import { selectPartnerId } from "@/store/sharing/selectors";
import { selectOwnsCloudCopy, selectSyncOutcome } from "@/store/sync/slice";

import { ChoiceSheet, Group, LinkRow } from "../ui";

export function EraseGroup(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { status } = useAppSelector(selectSyncOutcome);
  const phoneOnly = !useAppSelector(selectOwnsCloudCopy);
  const isSharing = useAppSelector(selectPartnerId) !== null;
  const { purchase } = useAppSelector(selectSelf);
  const isOnline = useAppSelector(selectIsOnline);
  const isOutOfReach = !isOnline || ["off", "unreachable", "account_on_hold"].includes(status);
  const earlier = useAppSelector(selectEarlierCounters).length;
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();

  const consequences = [
    phoneOnly
      ? `This clears only this phone. What's in ${cloud} stays.`
      : `This clears every counter, photo, date and note from this phone and from ${cloud}. It can't be undone.`,
    isOutOfReach && !phoneOnly && `${cloud} can't be reached now, and is cleared once it can.`,
    isSharing &&
      !phoneOnly &&
      t(
        "You'll stop sharing, and your partner keeps their copy. What you shared waits for them, sealed, for 30 days at most.",
      ),
    (isOutOfReach || isSharing) && !phoneOnly && t("Uninstalling SinceWe first stops all of that."),
    purchase?.willRenew && t("Your subscription goes on until you cancel it in the store."),
  ];

  return (
    <>
      <Group>
        {earlier > 0 && (
          <LinkRow
            icon="undo"
            label={t("Earlier counters")}
            value={String(earlier)}
            onPress={() => router.push("/earlier")}
          />
        )}
        <LinkRow
          icon="trash"
          label={t("Delete all data")}
          destructive
          busy={busy}
          onPress={() => setAsking(true)}
        />
      </Group>
      <ChoiceSheet
        visible={asking}
        title={t("Delete all data?")}
        message={consequences.filter(Boolean).join(" ")}
        choices={[
          {
            label: t("Delete everything"),
            variant: "destructive",
            onPress: () => run(deleteAllData(), msg("Couldn't delete your data. Try again.")),
          },
        ]}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
