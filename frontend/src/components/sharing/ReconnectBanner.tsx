import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { leaveSharing } from "@/store/lifecycle/leave";
import { selectFormerPartner, selectHasLostKeys } from "@/store/sharing/selectors";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Banner, ChoiceSheet } from "../ui";

export function ReconnectBanner(): ReactNode {
  const t = useTranslate();
  const hasLostKeys = useAppSelector(selectHasLostKeys);
  const name = useAppSelector((state) => selectFormerPartner(state)?.nickname);
  const status = useAppSelector((state) => selectSyncOutcome(state).status);
  const [asking, setAsking] = useState(false);
  const { run } = useCommand();
  // In any other state the user's cloud may yet hold the keys, and sync offers to fetch them.
  if (!hasLostKeys || (status !== "synced" && status !== "off")) return null;

  const goOnAlone = (): void => run(leaveSharing(), msg("That couldn't be saved. Try again."));
  return (
    <>
      <Banner
        icon="link"
        title={
          name
            ? t("This phone isn't linked to {name}", { name })
            : t("This phone isn't linked to your partner")
        }
        message={t("Your counter is here, but the keys for sharing it didn't come along.")}
        action={{ label: t("Reconnect"), onPress: () => setAsking(true) }}
      />
      <ChoiceSheet
        visible={asking}
        title={t("Share again?")}
        message={
          name
            ? t(
                "Ask {name} to leave sharing and keep their copy. Then one new invite links you again.",
                { name },
              )
            : t(
                "Ask your partner to leave sharing and keep their copy. Then one new invite links you again.",
              )
        }
        choices={[
          { label: t("Invite or join"), variant: "filled", onPress: () => router.push("/share") },
          { label: t("Go on without sharing"), onPress: goOnAlone },
        ]}
        cancelLabel={t("Decide later")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
