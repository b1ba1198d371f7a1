import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { selectSteps, type Step } from "@/store/onboarding/selectors";

import { Text } from "../ui";

interface Props {
  step: Step;
}

export function StepCount({ step }: Props): ReactNode {
  const steps = useAppSelector(selectSteps);
  if (steps.length < 2) return null;
  return (
    <Text
      variant="caption"
      tone="secondary"
    >{`${steps.indexOf(step) + 1} of ${steps.length}`}</Text>
  );
}
