import type { ReactNode } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { leaveStep } from "@/store/onboarding/thunks";

import { StepScreen } from "./StepScreen";
import { WidgetGuide } from "../studio/WidgetGuide";

export function WidgetStep(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const onPress = (): void => void dispatch(leaveStep("widget"));
  return (
    <StepScreen
      step="widget"
      title={t("Add your widget")}
      action={{ label: t("I've added it|the widget"), icon: "check", onPress }}
    >
      <WidgetGuide />
    </StepScreen>
  );
}
