import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Command } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { type Keeping, partWays } from "@/store/lifecycle/leave";

import { useEraseConsequences } from "../sync/useEraseConsequences";
import { ChoiceSheet, type Paragraphs } from "../ui";

interface Props extends Pick<Command, "run"> {
  visible: boolean;
  title: string;
  message: Paragraphs;
  labels: Record<Keeping | "cancel", Message>;
  onClose: () => void;
}

/** Asks what becomes of this phone's copy when sharing ends. */
export function KeepingSheet({ labels, run, ...sheet }: Props): ReactNode {
  const t = useTranslate();
  const consequences = useEraseConsequences();
  const [confirming, setConfirming] = useState(false);
  const choose = (keeping: Keeping) => (): void =>
    run(partWays(keeping), msg("That didn't go through. Try again."), () => {
      // An offer to invite someone new is no thing to see in this moment.
      if (keeping !== "erase" && router.canDismiss()) router.dismissAll();
    });

  return (
    <>
      <ChoiceSheet
        {...sheet}
        choices={[
          { label: t(labels.keep), icon: "heart", onPress: choose("keep") },
          { label: t(labels.keep_quietly), icon: "bell-off", onPress: choose("keep_quietly") },
          {
            label: t(labels.erase),
            icon: "trash",
            variant: "destructive",
            onPress: () => setConfirming(true),
          },
        ]}
        cancelLabel={t(labels.cancel)}
      />
      <ChoiceSheet
        visible={confirming}
        title={t("Erase your copy?")}
        message={consequences}
        choices={[
          { label: t("Erase everything"), variant: "destructive", onPress: choose("erase") },
        ]}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
