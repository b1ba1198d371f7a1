import { type ReactNode, useState } from "react";

import type { CounterSummary } from "@/domain/sync/catalog";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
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

const FAILURE = msg("That didn't go through. Check your connection and try again.");

export function TwoCountersBanner({ inCloud }: Props): ReactNode {
  const t = useTranslate();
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
        msg("The photo in {cloud} couldn't be fetched.", { cloud }),
        setCloudPhoto,
      );
  }

  return (
    <>
      <Banner
        kind="warning"
        icon="cloud"
        title={t("{cloud} holds another counter", { cloud })}
        message={t("Sync is paused until you choose which one to keep.")}
        action={{ label: t("Choose a counter"), busy: command.busy, onPress: choose }}
      />
      <CommandProgress label={t("Restoring your counter")} command={command} />
      <ChoiceSheet
        visible={step === "choosing"}
        title={t("Which counter is yours?")}
        message={t("If you restore from {cloud}, this phone's is kept under Earlier counters.", {
          cloud,
        })}
        choices={[
          {
            label: t("Restore from {cloud}", { cloud }),
            variant: "filled",
            onPress: () => command.run(restoreFromCloud, FAILURE),
          },
          { label: t("Keep this phone's|counter"), onPress: () => setStep("confirming") },
        ]}
        cancelLabel={t("Decide later")}
        onClose={close}
      >
        <Card>
          <CounterSummaryRow
            heading={t("In {cloud}", { cloud })}
            summary={inCloud}
            photoUri={cloudPhoto}
          />
          {onPhone && <CounterSummaryRow heading={t("On this phone")} {...onPhone} />}
        </Card>
      </ChoiceSheet>
      <ChoiceSheet
        visible={step === "confirming"}
        title={t("Replace the counter in {cloud}?", { cloud })}
        message={t(
          "Its photos, dates and notes, and any earlier counters kept with it, are deleted once this phone's are safely there. Any sharing of it ends. This can't be undone.",
        )}
        choices={[
          {
            label: t("Replace it|the counter"),
            variant: "destructive",
            onPress: () => command.run(replaceCloudCounter, FAILURE),
          },
        ]}
        onClose={close}
      />
    </>
  );
}
