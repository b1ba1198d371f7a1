import { type ReactNode, useState } from "react";

import { type CounterForm, SUGGESTED_LABELS } from "@/domain/counterForm";
import type { PhotoDraft } from "@/store/photos/intake";

import { DateStep } from "./DateStep";
import { LookStep } from "./LookStep";
import { RemindersStep } from "./RemindersStep";

type Step = "date" | "look" | "reminders";

/** Nothing is stored until the last step, so a counter in the cloud can still be restored. */
export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<Step>("date");
  const [counter, setCounter] = useState<CounterForm>({
    startDate: "",
    label: SUGGESTED_LABELS[0],
  });
  const [photo, setPhoto] = useState<PhotoDraft | null>(null);

  const goTo = (next: Step) => (answers: Partial<CounterForm>) => {
    setCounter({ ...counter, ...answers });
    setStep(next);
  };

  switch (step) {
    case "date":
      return <DateStep startDate={counter.startDate} onNext={goTo("look")} />;
    case "look":
      return (
        <LookStep
          counter={counter}
          photo={photo}
          onPhoto={setPhoto}
          onBack={goTo("date")}
          onNext={goTo("reminders")}
        />
      );
    case "reminders":
      return <RemindersStep counter={counter} photo={photo} onBack={() => setStep("look")} />;
  }
}
