import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { lookForCounter } from "@/store/lifecycle/restore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Button } from "../ui";

/** A new phone may not look in Google Drive until it is allowed to. */
export function CloudRestoreButton(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { status } = useAppSelector(selectSyncOutcome);
  const { busy, run } = useCommand();
  if (status !== "off") return null;

  const onPress = (): void =>
    run(lookForCounter(), msg("Couldn't look in {cloud}. Try again.", { cloud }));
  return (
    <Button
      label={t("Restore from {cloud}", { cloud })}
      variant="plain"
      busy={busy}
      onPress={onPress}
    />
  );
}
