import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { LockCoverContext } from "./Covered";

/** Speaks each new message, since VoiceOver has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const inView = useContext(LockCoverContext) === null;
  useEffect(() => {
    if (message && inView) AccessibilityInfo.announceForAccessibility(message);
  }, [message, inView]);
}
