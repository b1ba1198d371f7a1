import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { ChoiceSheet } from "./ChoiceSheet";

interface Props {
  when: boolean;
  title: string;
}

/** Asks before its screen is left with unsaved work: by a button, a swipe or Android's back. */
export function LeaveGuard({ when, title }: Props): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function leave(): void {
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ChoiceSheet
      visible={leaving !== null}
      title={title}
      choices={[{ label: t("Discard"), variant: "destructive", onPress: leave }]}
      cancelLabel={t("Keep editing")}
      onClose={() => setLeaving(null)}
    />
  );
}
