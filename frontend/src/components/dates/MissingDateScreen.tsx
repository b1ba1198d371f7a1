import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Screen } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";

interface Props {
  title: string;
}

/** For a link to an occasion that doesn't exist. */
export function MissingDateScreen({ title }: Props): ReactNode {
  const t = useTranslate();
  return (
    <Screen exit="back">
      <EmptyState
        title={title}
        message={t("Its date may have been deleted. All your other days are in Dates.")}
        action={{ label: t("See your dates"), onPress: () => router.dismissTo("/dates") }}
      />
    </Screen>
  );
}
