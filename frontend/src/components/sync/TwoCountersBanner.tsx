import { type ReactNode, useState } from "react";

import type { CounterSummary } from "@/domain/sync/catalog";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { fetchCloudPhoto, replaceCloudCounter, restoreFromCloud } from "@/store/lifecycle/restore";
import { selectIdentity } from "@/store/records/selectors";

import { CommandProgress } from "../backup/CommandProgress";
import { useLongCommand } from "../backup/useLongCommand";
import { CounterSummaryRow } from "../earlier/CounterSummaryRow";
import { useCounterPreview } from "../earlier/useCounterPreview";
import { Banner, Card, ChoiceSheet } from "../ui";

interface Props {
  /** Null if it can't be read. */
  inCloud: CounterSummary | null;
}

const FAILURE = "That didn't go through. Check your connection and try again.";

export function TwoCountersBanner({ inCloud }: Props): ReactNode {
  const cloud = useServices().cloud.name;
  const onPhone = useCounterPreview(useAppSelector(selectIdentity));
  const [cloudPhoto, setCloudPhoto] = useState<string | null>(null);
  const [step, setStep] = useState<"choosing" | "confirming" | null>(null);
  const command = useLongCommand();
  const { run } = useCommand();
  const close = (): void => setStep(null);

  function choose(): void {
    setStep("choosing");
    if (inCloud?.photoId)
      run(
        fetchCloudPhoto(inCloud.photoId),
        `The photo in ${cloud} couldn't be fetched.`,
        setCloudPhoto,
      );
  }

  return (
    <>
      <Banner
        kind="warning"
        icon="cloud"
        title={`${cloud} holds another counter`}
        message="Sync is paused until you choose which one to keep."
        action={{ label: "Choose a counter", busy: command.busy, onPress: choose }}
      />
      <CommandProgress label="Restoring your counter" command={command} />
      <ChoiceSheet
        visible={step === "choosing"}
        title="Which counter is yours?"
        message={`If you restore from ${cloud}, this phone's is kept under Earlier counters.`}
        choices={[
          {
            label: `Restore from ${cloud}`,
            variant: "filled",
            onPress: () => command.run(restoreFromCloud, FAILURE),
          },
          { label: "Keep this phone's", onPress: () => setStep("confirming") },
        ]}
        cancelLabel="Decide later"
        onClose={close}
      >
        <Card>
          <CounterSummaryRow heading={`In ${cloud}`} summary={inCloud} photoUri={cloudPhoto} />
          {onPhone && <CounterSummaryRow heading="On this phone" {...onPhone} />}
        </Card>
      </ChoiceSheet>
      <ChoiceSheet
        visible={step === "confirming"}
        title={`Replace the counter in ${cloud}?`}
        message={`Its photos, dates and notes, and any earlier counters kept with it, are deleted once this phone's are safely there. Any sharing of it ends. This can't be undone.`}
        choices={[
          {
            label: "Replace it",
            variant: "destructive",
            onPress: () => command.run(replaceCloudCounter, FAILURE),
          },
        ]}
        onClose={close}
      />
    </>
  );
}
