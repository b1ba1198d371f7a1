import { type ReactNode, useState } from "react";

import { formatDay } from "@/domain/calendar";
import type { CloudCounter } from "@/domain/sync/seat";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectCounter } from "@/store/records/selectors";
import { replaceCloudCounter } from "@/store/sync/restore";

import { Banner, ChoiceSheet, Group, Row } from "../ui";
import { EarlierBackupSheet } from "./EarlierBackupSheet";
import { useCloudRestore } from "./useCloudRestore";

const FAILURE = "That didn't go through. Check your connection and try again.";

export function TwoCountersBanner({ inCloud }: { inCloud: CloudCounter }): ReactNode {
  const cloud = useServices().cloud.name;
  const onPhone = useAppSelector(selectCounter);
  const locale = useAppSelector(selectLocale);
  const [step, setStep] = useState<"choosing" | "confirming" | null>(null);
  const { busy, run } = useCommand();
  const restore = useCloudRestore(FAILURE);
  const close = (): void => setStep(null);

  return (
    <>
      <Banner
        kind="warning"
        icon="cloud"
        title={`${cloud} holds another counter`}
        message="Sync is paused until you choose which one to keep."
        action={{
          label: "Choose a counter",
          busy: busy || restore.busy,
          onPress: () => setStep("choosing"),
        }}
      />
      <ChoiceSheet
        visible={step === "choosing"}
        title="Which counter is yours?"
        message={`If you restore from ${cloud}, this phone's counter is kept as a backup.`}
        choices={[
          {
            label: `Restore from ${cloud}`,
            variant: "filled",
            onPress: restore.start,
          },
          { label: "Keep this phone's", onPress: () => setStep("confirming") },
        ]}
        cancelLabel="Decide later"
        onClose={close}
      >
        <Group>
          <Row
            icon="cloud"
            label={`In ${cloud}`}
            value={formatDay(inCloud.startDate, locale, "short")}
            detail={inCloud.shared ? "Shared with your partner" : undefined}
          />
          {onPhone && (
            <Row
              icon="phone"
              label="On this phone"
              value={formatDay(onPhone.startDate, locale, "short")}
            />
          )}
        </Group>
      </ChoiceSheet>
      <ChoiceSheet
        visible={step === "confirming"}
        title={`Replace the counter in ${cloud}?`}
        message={`Its photos, dates and notes are deleted from ${cloud}${inCloud.shared ? ", and you'll need a new invite to share again" : ""}. This can't be undone.`}
        choices={[
          {
            label: "Replace it",
            variant: "destructive",
            onPress: () => run(replaceCloudCounter(), FAILURE),
          },
        ]}
        onClose={close}
      />
      <EarlierBackupSheet restore={restore} />
    </>
  );
}
