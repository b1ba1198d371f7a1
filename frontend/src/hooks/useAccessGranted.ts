import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Calls back when the user returns to the app having allowed what a service was refused. */
export function useAccessGranted(
  refused: { hasAccess(): Promise<boolean> } | null,
  onGranted: () => void,
): void {
  const { lifecycle, log } = useServices();
  const grant = useEffectEvent(onGranted);

  useEffect(() => {
    if (!refused) return;
    return lifecycle.onChange((onScreen) => {
      if (!onScreen) return;
      refused.hasAccess().then(
        (hasAccess) => hasAccess && grant(),
        (error: unknown) => log.error("A permission couldn't be read", error),
      );
    });
  }, [refused, lifecycle, log]);
}
