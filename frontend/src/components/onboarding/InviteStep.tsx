import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { leaveStep } from "@/store/onboarding/thunks";

import { Headline } from "../ui";
import { StepScreen } from "./StepScreen";
import { WidgetPair } from "./WidgetPair";

export function InviteStep(): ReactNode {
  const dispatch = useAppDispatch();

  function onPress(): void {
    router.navigate("/share");
    void dispatch(leaveStep("invite"));
  }

  return (
    <StepScreen step="invite" action={{ label: "Invite your partner", icon: "pair", onPress }}>
      <WidgetPair />
      <Headline
        title={"One count,\ntwo phones"}
        message="See the same photo and days, and leave notes on each other's widget."
      />
    </StepScreen>
  );
}
