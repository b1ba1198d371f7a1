import { useState } from "react";

import { useAccessGranted } from "@/hooks/useAccessGranted";
import { useServices } from "@/hooks/useServices";

/** Remembers that access was refused, until the user comes back having allowed it. */
export function usePhotoDenial(
  source: "photoLibrary" | "camera" = "photoLibrary",
): [denied: boolean, setDenied: (denied: boolean) => void] {
  const service = useServices()[source];
  const [denied, setDenied] = useState(false);
  useAccessGranted(denied ? service : null, () => setDenied(false));
  return [denied, setDenied];
}
