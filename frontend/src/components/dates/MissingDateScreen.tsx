import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Screen } from "@/components/ui";

interface Props {
  title: string;
}

/** For a link to an occasion that doesn't exist. */
export function MissingDateScreen({ title }: Props): ReactNode {
  return (
    <Screen exit="back">
      <EmptyState
        title={title}
        message="Its date may have been deleted. All your other days are in Dates."
        action={{ label: "See your dates", onPress: () => router.dismissTo("/dates") }}
      />
    </Screen>
  );
}
