import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks each new message, since VoiceOver has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
