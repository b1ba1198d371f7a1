import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";

import { readCode } from "@/domain/sharing/code";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPartnerId } from "@/store/sharing/selectors";

import { Screen } from "../ui";
import { JoinSteps } from "./JoinSteps";

export function JoinScreen(): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams<{ code?: string; "#"?: string }>();
  const linkedCode = readCode(String(params.code ?? params["#"] ?? ""));
  const isPaired = useAppSelector(selectPartnerId) !== null;
  const wasPaired = useRef(isPaired);

  // A join that was cut short can finish by itself, so the screen follows the store.
  useEffect(() => {
    if (isPaired && !wasPaired.current) router.dismissTo("/");
    wasPaired.current = isPaired;
  }, [isPaired]);

  return (
    <Screen title={t("Join your partner")} exit="back">
      <JoinSteps key={linkedCode} linkedCode={linkedCode} />
    </Screen>
  );
}
