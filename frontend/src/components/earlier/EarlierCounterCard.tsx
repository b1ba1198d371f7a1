import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { exportBackup, type Gaps } from "@/store/backup/exportBackup";
import { bringBackCounter, deleteEarlierCounter } from "@/store/lifecycle/counters";
import { selectInvite, selectPartner } from "@/store/sharing/selectors";
import type { Identity } from "@/store/storage/root";
import { selectOwnsCloudCopy } from "@/store/sync/slice";
import { space } from "@/theme";

import { CounterSummaryRow } from "./CounterSummaryRow";
import { useCounterPreview } from "./useCounterPreview";
import { CommandProgress } from "../backup/CommandProgress";
import { GapsBanner } from "../backup/GapsBanner";
import { useLongCommand } from "../backup/useLongCommand";
import { Button, Card, ChoiceSheet, IconButton, Spinner } from "../ui";

interface Props {
  copy: Identity;
}

export function EarlierCounterCard({ copy }: Props): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const partner = useAppSelector(selectPartner);
  const isInviting = useAppSelector(selectInvite) !== null;
  const ownsCloudCopy = useAppSelector(selectOwnsCloudCopy);
  const preview = useCounterPreview(copy);
  const [asking, setAsking] = useState<"switch" | "delete" | null>(null);
  const [gaps, setGaps] = useState<Gaps>();
  const { busy, run } = useCommand();
  const exporting = useLongCommand();

  const close = (): void => setAsking(null);
  const bringBack = (): void =>
    run(bringBackCounter(copy), msg("That counter couldn't be brought back. Try again."), () =>
      router.dismissTo("/"),
    );
  const exportCopy = (): void =>
    exporting.run(
      (onProgress) => exportBackup(onProgress, copy),
      msg("Couldn't export that counter. Try again."),
      setGaps,
    );
  const remove = (): void =>
    run(deleteEarlierCounter(copy), msg("That counter couldn't be deleted. Try again."));

  return (
    <Card testID="earlier-counter">
      {preview ? <CounterSummaryRow {...preview} /> : <Spinner label={t("Reading this counter")} />}
      <View style={styles.actions}>
        <Button
          compact
          variant="quiet"
          icon="undo"
          label={t("Bring back|button: use an earlier counter again, at most 14 letters")}
          busy={busy}
          disabled={!preview?.summary}
          style={styles.main}
          onPress={() => setAsking("switch")}
        />
        <IconButton
          icon="upload"
          label={t("Export this counter")}
          disabled={exporting.busy || !preview?.summary}
          onPress={exportCopy}
        />
        <IconButton
          icon="trash"
          label={t("Delete this counter")}
          onPress={() => setAsking("delete")}
        />
      </View>
      <CommandProgress label={t("Exporting this counter")} command={exporting} />
      {gaps && <GapsBanner {...gaps} />}

      {partner ? (
        <ChoiceSheet
          visible={asking === "switch"}
          title={t("You're sharing with {name}", { name: partner.nickname })}
          message={t(
            "Leave sharing first to use another counter. This one is safe here meanwhile.",
          )}
          choices={[{ label: t("Open sharing"), onPress: () => router.push("/share") }]}
          onClose={close}
        />
      ) : (
        <ChoiceSheet
          visible={asking === "switch"}
          title={t("Switch counters?")}
          message={
            isInviting
              ? t(
                  "The one you have now moves to this list, so you can switch again at any time. Your open invite ends.|a counter",
                )
              : t(
                  "The one you have now moves to this list, so you can switch again at any time.|a counter",
                )
          }
          choices={[{ label: t("Switch counters"), variant: "filled", onPress: bringBack }]}
          onClose={close}
        />
      )}
      <ChoiceSheet
        visible={asking === "delete"}
        title={t("Delete this counter?")}
        message={
          ownsCloudCopy
            ? t(
                "Its photos, dates and notes go from this phone and your {cloud}. This can't be undone.",
                { cloud },
              )
            : t(
                "Its photos, dates and notes go from this phone, for good. What's in {cloud} stays.",
                { cloud },
              )
        }
        choices={[{ label: t("Delete counter"), variant: "destructive", onPress: remove }]}
        onClose={close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: space.sm },
  main: { flex: 1 },
});
