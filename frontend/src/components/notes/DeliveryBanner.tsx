import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPartnerName } from "@/store/notes/selectors";
import type { DeliveryTrouble } from "@/store/sync/deliveryTrouble";

import { PausedBanner } from "../sharing/PausedBanner";
import { useSyncWords } from "../sync/useSyncWords";
import { Banner } from "../ui";

interface Props {
  trouble: DeliveryTrouble;
}

/** Says why a note isn't reaching the partner. */
export function DeliveryBanner({ trouble }: Props): ReactNode {
  const t = useTranslate();
  const name = useAppSelector(selectPartnerName);
  const { icon, brief, detail } = useSyncWords();
  switch (trouble) {
    case "offline":
      return (
        <Banner
          kind="warning"
          title={t("You're offline")}
          message={t("Your note goes once you're back online.")}
        />
      );
    case "cloud":
      return <Banner kind="warning" icon={icon} title={brief} message={detail} />;
    case "paused":
    case "partner_outdated":
      return <PausedBanner />;
    case "push":
      return (
        <Banner
          kind="warning"
          icon="bell"
          title={t("Can't notify {name} just now", { name })}
          message={t("SinceWe keeps trying. They may not see your note until they open the app.")}
        />
      );
  }
}
