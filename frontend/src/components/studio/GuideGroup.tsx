import { router } from "expo-router";
import type { ReactNode } from "react";

import { Group, LinkRow } from "@/components/ui";

export function GuideGroup(): ReactNode {
  return (
    <Group>
      <LinkRow
        icon="widgets"
        label="Add a widget"
        detail="Put it on your Home Screen in four steps"
        onPress={() => router.push("/add-widget")}
      />
    </Group>
  );
}
