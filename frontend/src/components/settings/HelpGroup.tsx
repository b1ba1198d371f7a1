import { router } from "expo-router";
import type { ReactNode } from "react";

import { useOpenLink } from "@/hooks/useOpenLink";
import { useTranslate } from "@/hooks/useTranslate";
import { PAGES } from "@sincewe/protocol/http";

import { Group, LinkRow } from "../ui";

export function HelpGroup(): ReactNode {
  const t = useTranslate();
  const open = useOpenLink();
  return (
    <Group title={t("Help")}>
      <LinkRow
        icon="widgets"
        label={t("Add a widget")}
        onPress={() => router.navigate("/add-widget")}
      />
      <LinkRow
        icon="mail"
        label={t("Contact support")}
        onPress={() => router.navigate("/support")}
      />
      <LinkRow icon="shield" label={t("Privacy policy")} onPress={() => open(PAGES.privacy)} />
      <LinkRow icon="document" label={t("Terms of use")} onPress={() => open(PAGES.terms)} />
    </Group>
  );
}
