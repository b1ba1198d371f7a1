import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { returnToSetAside } from "@/store/sharing/setAside";

import { ChoiceSheet, Group, LinkRow } from "../ui";
import { useSetAsideDate } from "./useSetAsideDate";

export function SetAsideGroup(): ReactNode {
  const startDate = useSetAsideDate();
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  if (!startDate) return null;

  const failure = "Your earlier counter couldn't be brought back. Try again.";
  const onPress = (): void => run(returnToSetAside(), failure, () => router.dismissTo("/"));
  return (
    <>
      <Group title="Backup on this phone">
        <LinkRow
          icon="undo"
          label="Bring back your earlier counter"
          detail={`It counts from ${startDate}.`}
          busy={busy}
          onPress={() => setAsking(true)}
        />
      </Group>
      <ChoiceSheet
        visible={asking}
        title="Switch counters?"
        message="The one you have now becomes the backup, so you can switch again at any time."
        choices={[{ label: "Switch counters", variant: "filled", onPress }]}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
