import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";

/** Remembers that photo access was refused, until the user comes back having allowed it. */
export function usePhotoDenial(): [denied: boolean, setDenied: (denied: boolean) => void] {
  const { lifecycle, log, photoLibrary } = useServices();
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    if (!denied) return;
    return lifecycle.onChange((onScreen) => {
      if (!onScreen) return;
      photoLibrary.hasAccess().then(
        (hasAccess) => setDenied(!hasAccess),
        (error: unknown) => log.error("Photo access couldn't be read", error),
      );
    });
  }, [denied, lifecycle, log, photoLibrary]);

  return [denied, setDenied];
}
