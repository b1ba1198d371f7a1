import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import { CloudCounterOffer } from "../sync/CloudCounterOffer";
import { Screen, Text } from "../ui";

interface Props {
  step: number;
  title?: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

const STEPS = 3;

/** A later step of onboarding, from which Android's back goes to the step before. */
export function StepScreen({ step, title, onBack, footer, children }: Props): ReactNode {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  const place = <Text variant="caption" tone="secondary">{`${step} of ${STEPS}`}</Text>;
  return (
    <Screen title={title} exit="back" onExit={onBack} action={place} footer={footer}>
      <CloudCounterOffer />
      {children}
    </Screen>
  );
}
