import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { cancelInvite } from "@/store/lifecycle/invite";

import { Button, ChoiceSheet } from "../ui";

export function CancelInviteButton(): ReactNode {
  const t = useTranslate();
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  const onPress = (): void =>
    run(cancelInvite(), msg("Your invite couldn't be cancelled. Try again."));
  return (
    <>
      <Button
        label={t("Cancel invite")}
        variant="plain"
        compact
        busy={busy}
        onPress={() => setAsking(true)}
      />
      <ChoiceSheet
        visible={asking}
        title={t("Cancel this invite?")}
        message={t("Its link and code stop working. You can make a new one at any time.")}
        choices={[{ label: t("Cancel it|the invite"), variant: "destructive", onPress }]}
        cancelLabel={t("Keep it open|the invite")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
