import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectSteps, type Step } from "@/store/onboarding/selectors";

import { Text } from "../ui";

interface Props {
  step: Step;
}

export function StepCount({ step }: Props): ReactNode {
  const t = useTranslate();
  const steps = useAppSelector(selectSteps);
  if (steps.length < 2) return null;
  return (
    <Text variant="caption" tone="secondary">
      {t("{step, number} of {steps, number}", {
        step: steps.indexOf(step) + 1,
        steps: steps.length,
      })}
    </Text>
  );
}
