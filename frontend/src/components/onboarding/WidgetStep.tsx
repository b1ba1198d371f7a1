import type { ReactNode } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { leaveStep } from "@/store/onboarding/thunks";

import { StepScreen } from "./StepScreen";
import { WidgetGuide } from "../studio/WidgetGuide";

export function WidgetStep(): ReactNode {
  const dispatch = useAppDispatch();
  const onPress = (): void => void dispatch(leaveStep("widget"));
  return (
    <StepScreen
      step="widget"
      title="Add your widget"
      action={{ label: "I've added it", icon: "check", onPress }}
    >
      <WidgetGuide />
    </StepScreen>
  );
}
