import type { ReactNode } from "react";

import { Screen } from "@/components/ui";

import { WidgetGuide } from "./WidgetGuide";

export function AddWidgetScreen(): ReactNode {
  return (
    <Screen title="Add a widget" exit="back">
      <WidgetGuide />
    </Screen>
  );
}
