import type { ReactNode } from "react";

import { Screen } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";

import { WidgetGuide } from "./WidgetGuide";

export function AddWidgetScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t("Add a widget")} exit="back">
      <WidgetGuide />
    </Screen>
  );
}
