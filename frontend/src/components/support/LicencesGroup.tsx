import type { ReactNode } from "react";

import { useOpenLink } from "@/hooks/useOpenLink";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { PAGES } from "@sincewe/protocol/http";

import { Group, LinkRow } from "../ui";

/** The LGPL asks for this notice in each copy of the Android app. See docs/release.md. */
export function LicencesGroup(): ReactNode {
  const t = useTranslate();
  const open = useOpenLink();
  const { device } = useServices();
  if (device.platform !== "android") return null;
  return (
    <Group
      footnote={t(
        "SinceWe uses a UnifiedPush library. The library and its use are covered by the GNU LGPL 2.1.",
      )}
    >
      <LinkRow
        icon="document"
        label={t("Open-source licences")}
        onPress={() => open(PAGES.licences)}
      />
    </Group>
  );
}
