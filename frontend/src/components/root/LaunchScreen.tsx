import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { launch } from "@/store/launch";
import { selectLaunchFailure } from "@/store/records/selectors";

import { EmptyState, Screen } from "../ui";

export function LaunchScreen(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectLaunchFailure);
  if (!failure) return null;
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t("Your counter didn't open")}
        message={t(
          "{failure} Nothing has been changed.|failure is a whole sentence, with its full stop",
          { failure },
        )}
        action={{ label: t("Try again"), icon: "refresh", onPress: () => void dispatch(launch()) }}
      />
    </Screen>
  );
}
