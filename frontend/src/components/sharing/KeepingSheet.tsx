import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Command } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { type Keeping, partWays } from "@/store/lifecycle/leave";
import { selectSelf } from "@/store/records/selectors";

import { ChoiceSheet } from "../ui";

interface Props extends Pick<Command, "run"> {
  visible: boolean;
  title: string;
  message: string;
  labels: Record<Keeping | "cancel", string>;
  onClose: () => void;
}

/** Asks what becomes of this phone's copy when sharing ends. */
export function KeepingSheet({ labels, run, ...sheet }: Props): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { purchase } = useAppSelector(selectSelf);
  const [confirming, setConfirming] = useState(false);
  const choose = (keeping: Keeping) => (): void =>
    run(partWays(keeping), msg("That didn't go through. Try again."), () => {
      // An offer to invite someone new is no thing to see in this moment.
      if (keeping !== "erase" && router.canDismiss()) router.dismissAll();
    });
  const renewal = purchase?.willRenew ? " Your subscription goes on until you cancel it." : "";

  return (
    <>
      <ChoiceSheet
        {...sheet}
        choices={[
          { label: labels.keep, icon: "heart", onPress: choose("keep") },
          { label: labels.keep_quietly, icon: "bell-off", onPress: choose("keep_quietly") },
          {
            label: labels.erase,
            icon: "trash",
            variant: "destructive",
            onPress: () => setConfirming(true),
          },
        ]}
        cancelLabel={labels.cancel}
      />
      <ChoiceSheet
        visible={confirming}
        title={t("Erase your copy?")}
        message={`Every counter, photo, date and note goes from this phone and your ${cloud}, for good. Their copy stays.${renewal}`}
        choices={[
          { label: t("Erase everything"), variant: "destructive", onPress: choose("erase") },
        ]}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
