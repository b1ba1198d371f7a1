import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { lookForCounter } from "@/store/lifecycle/restore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Button } from "../ui";

/** A new phone may not look in Google Drive until it is allowed to. */
export function CloudRestoreButton(): ReactNode {
  const { name } = useServices().cloud;
  const { status } = useAppSelector(selectSyncOutcome);
  const { busy, run } = useCommand();
  if (status !== "off") return null;

  const onPress = (): void =>
    run(lookForCounter(), msg("Couldn't look in {name}. Try again.", { name }));
  return <Button label={`Restore from ${name}`} variant="plain" busy={busy} onPress={onPress} />;
}
