import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { SharingError } from "@/domain/sharing/SharingError";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { leaveSharing } from "@/store/lifecycle/leave";
import { selectPartnerName } from "@/store/notes/selectors";
import { selectIsOnOtherAccount, selectPairing } from "@/store/sharing/selectors";
import { selectSyncOutcome } from "@/store/sync/slice";

import { SharingErrorBanner } from "./SharingErrorBanner";
import { Banner, ChoiceSheet } from "../ui";

const FAILURE = msg("That didn't go through. Try again.");

/** The two still share, but nothing can pass through their cloud just now. */
export function PausedBanner(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const pairing = useAppSelector(selectPairing);
  const name = useAppSelector(selectPartnerName);
  const status = useAppSelector((state) => selectSyncOutcome(state).status);
  const isOnOtherAccount = useAppSelector(selectIsOnOtherAccount);
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();
  if (!pairing) return null;

  if (status === "off" || isOnOtherAccount) {
    const refusal = new SharingError(status === "off" ? "cloud_off" : "other_account", cloud);
    return <SharingErrorBanner kind="warning" refusal={refusal} />;
  }
  if (!pairing.isPaused) {
    return pairing.hasFormat1 && status === "synced" ? (
      <Banner
        icon="refresh"
        title={t("Waiting for {name} to update SinceWe", { name })}
        message={t(
          "What they send still reaches you. Yours is kept, and reaches them once they have.",
        )}
      />
    ) : null;
  }
  return (
    <>
      <Banner
        kind="warning"
        icon="link"
        title={t("Sharing is paused")}
        message={t(
          "The space you share with {name} can't be found in {cloud}. Everything on this phone is safe.",
          { name, cloud },
        )}
        action={{ label: t("Choose what to do"), busy, onPress: () => setAsking(true) }}
      />
      <ChoiceSheet
        visible={asking}
        title={t("Pair again, or stop?")}
        message={t(
          "Sharing goes on by itself if the space comes back. To pair again, you both end this link, and one of you sends a new invite.",
        )}
        choices={[
          {
            label: t("Pair again"),
            variant: "filled",
            onPress: () => run(leaveSharing(), FAILURE, () => router.navigate("/share")),
          },
          { label: t("Stop sharing"), onPress: () => run(leaveSharing(), FAILURE) },
        ]}
        cancelLabel={t("Keep waiting")}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
