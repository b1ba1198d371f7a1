import { router } from "expo-router";
import type { ReactNode } from "react";

import { Group, LinkRow } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";

export function GuideGroup(): ReactNode {
  const t = useTranslate();
  return (
    <Group>
      <LinkRow
        icon="widgets"
        label={t("Add a widget")}
        detail={t("Four steps to your Home Screen")}
        onPress={() => router.push("/add-widget")}
      />
    </Group>
  );
}
