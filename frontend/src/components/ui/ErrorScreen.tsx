import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { useServices } from "@/hooks/useServices";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands in for a screen that threw. The store lives above it, so trying again loses nothing. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { log } = useServices();
  useEffect(() => log.error("A screen failed to draw", error), [log, error]);
  return (
    <Screen>
      <EmptyState
        title="This screen hit a snag"
        message="Your dates, photos and notes are safe on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: () => void retry() }}
      />
    </Screen>
  );
}
