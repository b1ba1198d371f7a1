import { router } from "expo-router";
import type { ReactNode } from "react";

import { useOpenLink } from "@/hooks/useOpenLink";
import { PAGES } from "@sincewe/protocol/http";

import { Group, LinkRow } from "../ui";

export function HelpGroup(): ReactNode {
  const open = useOpenLink();
  return (
    <Group title="Help">
      <LinkRow icon="widgets" label="Add a widget" onPress={() => router.navigate("/add-widget")} />
      <LinkRow icon="mail" label="Contact support" onPress={() => router.navigate("/support")} />
      <LinkRow icon="shield" label="Privacy policy" onPress={() => open(PAGES.privacy)} />
      <LinkRow icon="document" label="Terms of use" onPress={() => open(PAGES.terms)} />
    </Group>
  );
}
