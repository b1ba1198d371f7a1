import { router } from "expo-router";
import type { ReactNode } from "react";

import { Group, LinkRow } from "@/components/ui";

export function GuideGroup(): ReactNode {
  return (
    <Group>
      <LinkRow
        icon="widgets"
        label="Add a widget"
        detail="Four steps to your Home Screen"
        onPress={() => router.push("/add-widget")}
      />
    </Group>
  );
}
