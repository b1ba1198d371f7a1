import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPairing, selectPartner } from "@/store/sharing/selectors";

import { Screen } from "../ui";
import { NotSharing } from "./NotSharing";
import { Sharing } from "./Sharing";

export function ShareScreen(): ReactNode {
  const t = useTranslate();
  const pairing = useAppSelector(selectPairing);
  const partner = useAppSelector(selectPartner);
  return (
    // The key scrolls back to the top when sharing begins or ends.
    <Screen key={partner?.id} title={t("Share with partner")} exit="back">
      {pairing && partner ? (
        <Sharing partner={partner} safetyNumber={pairing.safetyNumber} />
      ) : (
        <NotSharing />
      )}
    </Screen>
  );
}
