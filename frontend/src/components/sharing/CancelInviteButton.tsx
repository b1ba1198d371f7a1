import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { cancelInvite } from "@/store/lifecycle/invite";

import { Button, ChoiceSheet } from "../ui";

export function CancelInviteButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  const onPress = (): void => run(cancelInvite(), "Your invite couldn't be cancelled. Try again.");
  return (
    <>
      <Button
        label="Cancel invite"
        variant="plain"
        compact
        busy={busy}
        onPress={() => setAsking(true)}
      />
      <ChoiceSheet
        visible={asking}
        title="Cancel this invite?"
        message="Its link and code stop working. You can make a new one at any time."
        choices={[{ label: "Cancel it", variant: "destructive", onPress }]}
        cancelLabel="Keep it open"
        onClose={() => setAsking(false)}
      />
    </>
  );
}
