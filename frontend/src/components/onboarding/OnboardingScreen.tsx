import { type ReactNode, useState } from "react";

import type { CounterForm } from "@/domain/counterForm";
import { OFFERED_LABELS } from "@/domain/label";
import type { PhotoDraft } from "@/store/photos/intake";

import { DateStep } from "./DateStep";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { LookStep } from "./LookStep";

type Step = "date" | "look";

/** Nothing is stored until both steps are done, so a counter in the cloud can still be restored. */
export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<Step>("date");
  const [counter, setCounter] = useState<CounterForm>({
    startDate: "",
    label: OFFERED_LABELS[0],
  });
  const [photo, setPhoto] = useState<PhotoDraft | null>(null);

  const goTo = (next: Step) => (answers: Partial<CounterForm>) => {
    setCounter({ ...counter, ...answers });
    setStep(next);
  };

  return (
    <>
      {step === "date" ? (
        <DateStep startDate={counter.startDate} onNext={goTo("look")} />
      ) : (
        <LookStep counter={counter} photo={photo} onPhoto={setPhoto} onBack={goTo("date")} />
      )}
      <DoubleTapGuard page={step} />
    </>
  );
}
