import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectSelf } from "@/store/records/selectors";
import { selectPartnerId } from "@/store/sharing/selectors";
import { deleteAllData } from "@/store/sync/erase";
import { selectOwnsCloudCopy, selectSyncOutcome } from "@/store/sync/slice";

import { ChoiceSheet, Group, LinkRow } from "../ui";

export function EraseGroup(): ReactNode {
  const cloud = useServices().cloud.name;
  const { status } = useAppSelector(selectSyncOutcome);
  const phoneOnly = !useAppSelector(selectOwnsCloudCopy);
  const isSharing = useAppSelector(selectPartnerId) !== null;
  const { purchase } = useAppSelector(selectSelf);
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();

  const consequences = [
    phoneOnly
      ? `This clears only this phone. What's in ${cloud} stays.`
      : `This clears your counter, photos, dates and notes from this phone and from ${cloud}. It can't be undone.`,
    (status === "off" || status === "unreachable") &&
      `${cloud} is cleared once SinceWe can reach it, so keep the app until then.`,
    isSharing && !phoneOnly && "You'll stop sharing, and your partner keeps their copy.",
    purchase?.willRenew && "Your subscription goes on until you cancel it in the store.",
  ];

  return (
    <>
      <Group>
        <LinkRow
          icon="trash"
          label="Delete all data"
          destructive
          busy={busy}
          onPress={() => setAsking(true)}
        />
      </Group>
      <ChoiceSheet
        visible={asking}
        title="Delete all data?"
        message={consequences.filter(Boolean).join(" ")}
        choices={[
          {
            label: "Delete everything",
            variant: "destructive",
            onPress: () => run(deleteAllData(), "Couldn't delete your data. Try again."),
          },
        ]}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
