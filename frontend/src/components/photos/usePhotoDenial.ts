import { useState } from "react";

import { useAccessGranted } from "@/hooks/useAccessGranted";
import { useServices } from "@/hooks/useServices";

/** Remembers that photo access was refused, until the user comes back having allowed it. */
export function usePhotoDenial(): [denied: boolean, setDenied: (denied: boolean) => void] {
  const { photoLibrary } = useServices();
  const [denied, setDenied] = useState(false);
  useAccessGranted(denied ? photoLibrary : null, () => setDenied(false));
  return [denied, setDenied];
}
