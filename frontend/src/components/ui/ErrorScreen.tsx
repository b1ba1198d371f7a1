import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands in for a screen that threw. The store lives above it, so trying again loses nothing. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  const { log } = useServices();
  useEffect(() => log.error("A screen failed to draw", error), [log, error]);
  return (
    <Screen>
      <EmptyState
        title={t("This screen hit a snag")}
        message={t("Your dates, photos and notes are safe on this phone.")}
        action={{ label: t("Try again"), icon: "refresh", onPress: () => void retry() }}
      />
    </Screen>
  );
}
