import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { leaveStep } from "@/store/onboarding/thunks";

import { Headline } from "../ui";
import { StepScreen } from "./StepScreen";
import { WidgetPair } from "./WidgetPair";

export function InviteStep(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();

  function onPress(): void {
    router.navigate("/share");
    void dispatch(leaveStep("invite"));
  }

  return (
    <StepScreen step="invite" action={{ label: t("Invite your partner"), icon: "pair", onPress }}>
      <WidgetPair />
      <Headline
        title={t("One count,\ntwo phones|large: at most 15 letters a line")}
        message={t("See the same photo and days, and leave notes on each other's widget.")}
      />
    </StepScreen>
  );
}
