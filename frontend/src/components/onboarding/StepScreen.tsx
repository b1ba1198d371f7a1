import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppDispatch } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import type { OptionalStep } from "@/store/onboarding/selectors";
import { leaveStep } from "@/store/onboarding/thunks";

import { type Action, Button, Screen } from "../ui";
import { StepCount } from "./StepCount";
import { useAndroidBack } from "./useAndroidBack";

interface Props {
  step: OptionalStep;
  /** Without one, the content stands in the middle under a heading of its own. */
  title?: string;
  action: Action;
  children: ReactNode;
}

/** A step that follows getting a counter, and can be skipped. */
export function StepScreen({ step, title, action, children }: Props): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const skip = (): void => void dispatch(leaveStep(step));
  useAndroidBack(skip);

  const footer = (
    <>
      <Button {...action} />
      <Button label={t("Skip for now")} variant="plain" disabled={action.busy} onPress={skip} />
    </>
  );
  return (
    <Screen
      title={title}
      action={<StepCount step={step} />}
      footer={footer}
      contentStyle={!title && styles.middle}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: "center", paddingBottom: 0 } });
