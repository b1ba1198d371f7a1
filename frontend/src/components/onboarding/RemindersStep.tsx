import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { type Answers, finishOnboarding } from "@/store/onboarding/thunks";

import { Button, EmptyState, Group, RiseIn, Row } from "../ui";
import { StepScreen } from "./StepScreen";

interface Props extends Omit<Answers, "wantsReminders"> {
  onBack: () => void;
}

export function RemindersStep({ onBack, ...answers }: Props): ReactNode {
  const { busy, run } = useCommand();
  const finish = (wantsReminders: boolean): void =>
    run(
      finishOnboarding({ ...answers, wantsReminders }),
      "Couldn't start your counter. Try again.",
    );

  const footer = (
    <>
      <Button label="Turn on notifications" busy={busy} onPress={() => finish(true)} />
      <Button label="Skip for now" variant="plain" disabled={busy} onPress={() => finish(false)} />
    </>
  );

  return (
    <StepScreen step={3} onBack={onBack} footer={footer}>
      <EmptyState
        icon="bell"
        title="Never miss a day that matters"
        message="Allow notifications, and you'll hear about these two things only."
      />
      <RiseIn>
        <Group>
          <Row
            icon="heart"
            label="Your milestones"
            detail="100 days, each month of your first year and every anniversary"
          />
          <Row icon="note" label="Notes from your partner" detail="Once you share your counter" />
        </Group>
      </RiseIn>
    </StepScreen>
  );
}
